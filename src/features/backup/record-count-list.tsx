import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RecordCount, RecordListName } from '../../domain/backup/record-counts';
import { formatNumber } from '../../domain/count-format';
import { AppText } from '../../ui/app-text';
import { createStylesHook } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

const LIST_LABELS: Record<RecordListName, string> = {
  notes: 'Notes',
  journalEntries: 'Reflections',
  highlights: 'Highlights',
  favorites: 'Saved verses',
  lessons: 'Lessons',
  planProgress: 'Plan checkmarks',
  historyEntries: 'Reading history',
  recentSearches: 'Recent searches',
  drafts: 'Unsaved drafts',
};

export function RecordCountList({ counts }: { counts: readonly RecordCount[] }): ReactElement | null {
  const styles = useStyles();
  if (counts.length === 0) return null;
  return (
    <View role="list" style={styles.list}>
      {counts.map(({ listName, count }) => (
        <View key={listName} accessible role="listitem" style={styles.row}>
          <AppText variant="secondary" color="text" style={styles.label}>
            {LIST_LABELS[listName]}
          </AppText>
          <AppText variant="reference">{formatNumber(count)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 6, marginVertical: 4, padding: 14, borderRadius: RADII.field, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
}));
