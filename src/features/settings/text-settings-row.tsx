import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../data/settings/settings-queries';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ReaderTextPreview, TextSettingsControls } from '../reader';

const TITLE = 'Text and appearance';

export function TextSettingsRow(): ReactElement {
  const fontSize = useSetting('fontSize');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow icon={Type} title={TITLE} value={`${fontSize} pt`} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.content}>
            <ReaderTextPreview />
            <TextSettingsControls />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
});
