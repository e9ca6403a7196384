import { subDays } from 'date-fns/subDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listDailyVerses } from '../../domain/daily-verse/daily-verse';
import { formatLocalDate, formatRelativeDate, parseLocalDate } from '../../domain/local-date';
import { formatVerseReference } from '../../domain/reference-format';
import { buildDailyVersePath } from '../../domain/routes';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';

const RECENT_DAY_COUNT = 7;

interface RecentDailyVersesProps {
  currentDate: string;
  excludedDate: string;
}

/** Links to the verses of the seven days that end on `currentDate`, newest first. */
export function RecentDailyVerses({ currentDate, excludedDate }: RecentDailyVersesProps): ReactElement {
  const startDate = formatLocalDate(subDays(parseLocalDate(currentDate), RECENT_DAY_COUNT - 1));
  const dailyVerses = listDailyVerses(startDate, RECENT_DAY_COUNT)
    .filter(({ date }) => date !== excludedDate)
    .reverse();
  return (
    <>
      <SectionHeader title="The past week" />
      <ListGroup>
        {dailyVerses.map(({ date, verseId }) => (
          <ListRow
            key={date}
            title={formatVerseReference(verseId)}
            titleVariant="serifRow"
            value={formatRelativeDate(parseLocalDate(date), currentDate)}
            onPress={() => router.replace(buildDailyVersePath(date))}
          />
        ))}
      </ListGroup>
    </>
  );
}
