import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/app-text';
import { TouchableCard } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { useAnnouncement } from '../../../ui/use-announcement';

export interface ReferenceCardProps extends PropsWithChildren {
  title: string;
  /** Says where `path` leads. */
  linkLabel: string;
  path: string;
}

/** The answer to a query that is a reference. The whole card opens `path`. */
export function ReferenceCard({ title, linkLabel, path, children }: ReferenceCardProps): ReactElement {
  useAnnouncement(title);
  return (
    <TouchableCard onPress={() => router.navigate(path)} style={styles.card}>
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
      <View style={styles.link}>
        <AppText variant="reference" style={styles.linkLabel}>
          {linkLabel}
        </AppText>
        <Icon icon={ChevronRight} color="accent" size={16} />
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  // Leaves room for a button over the card's corner.
  title: { marginRight: 36 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 4 },
  linkLabel: { flexShrink: 1 },
});
