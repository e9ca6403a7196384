import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';

interface ScreenTitleProps {
  title: string;
  /** A small label above the title. */
  overline?: string;
  /** True on a tab, which has no `ScreenHeader` above its title. */
  isTabRoot?: boolean;
}

export function ScreenTitle({ title, overline, isTabRoot = false }: ScreenTitleProps): ReactElement {
  return (
    <View style={[styles.container, isTabRoot && styles.tabRoot]}>
      {overline !== undefined && <AppText variant="sectionLabel">{overline}</AppText>}
      <AppText role="heading" variant="title">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', gap: 2, paddingBottom: 12 },
  tabRoot: { minHeight: 84 },
});
