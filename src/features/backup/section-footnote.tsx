import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/app-text';

export function SectionFootnote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="caption" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 10, marginHorizontal: 4 },
});
