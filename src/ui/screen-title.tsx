import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { MAX_CONTROL_FONT_SCALE } from './tokens';

interface ScreenTitleProps {
  title: string;
  /** A small label above the title. */
  overline?: string;
  /** True on a tab, which has no `ScreenHeader` above its title. */
  isTabRoot?: boolean;
}

/** A longer title is set in smaller type, so that it does not fill a small screen. */
const MAX_LARGE_TITLE_LENGTH = 36;

export function ScreenTitle({ title, overline, isTabRoot = false }: ScreenTitleProps): ReactElement {
  return (
    <View style={[styles.container, isTabRoot && styles.tabRoot]}>
      {overline !== undefined && (
        <AppText variant="sectionLabel" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant="title" style={title.length > MAX_LARGE_TITLE_LENGTH && styles.longTitle}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', gap: 2, paddingBottom: 12 },
  tabRoot: { minHeight: 84, paddingTop: 12 },
  longTitle: { fontSize: 22, lineHeight: 29 },
});
