import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GroupedHistoryEntry } from '../../domain/history';
import { formatRelativeDate } from '../../domain/local-date';
import { formatChapterReference } from '../../domain/reference-format';
import { formatTimeOfDay } from '../../domain/reminder/reminder-time';
import { buildChapterPath } from '../../domain/routes';
import { formatTranslationLabel } from '../../domain/verse';
import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { createStylesHook } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

interface HistoryEntryRowProps {
  entry: GroupedHistoryEntry;
  currentDate: string;
}

/** The list is virtualized, so each row draws its own part of the card that surrounds a date's entries. */
export function HistoryEntryRow({ entry, currentDate }: HistoryEntryRowProps): ReactElement {
  const styles = useStyles();
  const { is24HourClock } = useServices();
  const openedTime = formatTimeOfDay(format(entry.openedAt, 'HH:mm'), { is24HourClock: is24HourClock() });
  return (
    <View>
      {entry.isFirstOfDate && <SectionHeader title={formatRelativeDate(entry.openedAt, currentDate)} />}
      <View style={[styles.row, entry.isFirstOfDate && styles.firstRow, entry.isLastOfDate && styles.lastRow]}>
        <ListRow
          title={formatChapterReference(entry)}
          titleVariant="serifRow"
          subtitle={`${openedTime} · ${formatTranslationLabel(entry.translationId)}`}
          onPress={() => router.navigate(buildChapterPath(entry))}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
