import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSetting } from '../../data/settings/settings-queries';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ReaderTextPreview, TextSettingsControls } from '../reader';

const TITLE = 'Text and appearance';
/** Leaves space for the preview to grow. Taller content scrolls. */
const SHEET_HEIGHT = 520;
const MAX_HEIGHT_FRACTION = 0.86;

export function TextSettingsRow(): ReactElement {
  const fontSize = useSetting('fontSize');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const heightFraction = Math.min(SHEET_HEIGHT / useWindowDimensions().height, MAX_HEIGHT_FRACTION);
  return (
    <>
      <ListRow icon={Type} title={TITLE} value={`${fontSize} pt`} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={TITLE} hasFixedHeight maxHeightFraction={heightFraction} onClose={() => setIsSheetOpen(false)}>
          {/* The preview changes height during a drag, so it comes last, where it cannot move the sliders. */}
          <View style={styles.content}>
            <TextSettingsControls />
            <ReaderTextPreview />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
});
