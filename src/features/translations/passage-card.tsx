import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TranslationBadge } from './translation-badge';
import { formatTranslationLabel } from '../../domain/verse';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';

interface PassageCardProps extends PropsWithChildren {
  translationId: string;
  /** Unknown while the server's list is unavailable. */
  translationName?: string;
}

export function PassageCard({ translationId, translationName, children }: PassageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="heading"
        aria-label={translationName ?? formatTranslationLabel(translationId)}
        style={styles.header}
      >
        <TranslationBadge translationId={translationId} />
        <AppText variant="caption" style={styles.name}>
          {translationName}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
