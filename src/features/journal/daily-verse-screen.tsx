import { isSameYear } from 'date-fns/isSameYear';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { DailyVerseCard } from './daily-verse-card';
import { RecentDailyVerses } from './recent-daily-verses';
import { formatFullDate, formatWeekdayDate, parseLocalDate } from '../../domain/local-date';
import { useCurrentDate } from '../../services/use-current-date';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { TodayEntryRow } from '../journal-entries';

const parametersSchema = z.object({ date: z.iso.date().optional() });

/** The verse of the `date` parameter, or of today. Widgets and reminders pass the date that they showed. */
export function DailyVerseScreen(): ReactElement {
  const parameters = parametersSchema.safeParse(useLocalSearchParams());
  const currentDate = useCurrentDate();
  if (!parameters.success) return <NotFoundScreen />;

  const date = parameters.data.date ?? currentDate;
  const isCurrentYear = isSameYear(parseLocalDate(date), parseLocalDate(currentDate));
  return (
    <Screen>
      <ScreenHeader title={isCurrentYear ? formatWeekdayDate(date) : formatFullDate(parseLocalDate(date))} />
      <ScreenScrollView>
        <View style={styles.sections}>
          <DailyVerseCard date={date} />
          {date === currentDate && <TodayEntryRow />}
        </View>
        <RecentDailyVerses currentDate={currentDate} excludedDate={date} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12 },
});
