import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { MIN_TOUCH_SIZE } from './tokens';

interface SectionHeaderProps {
  title: string;
  /** A `TextButton` or a caption. */
  trailing?: ReactNode;
}

/** A section label. It includes the space above and below it. */
export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionLabel" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 12,
    marginTop: 10,
  },
  title: { flexGrow: 1, maxWidth: '100%', marginVertical: 6 },
});
