import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { useAnnouncement } from '../../ui/use-announcement';

interface SearchMessageProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** A status directly under the filters, where the keyboard does not cover it. `children` are its buttons. */
export function SearchMessage({ title, message, children }: SearchMessageProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={styles.container}>
      <View>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  title: { marginTop: 12, marginBottom: 3 },
  actions: { alignItems: 'flex-start' },
});
