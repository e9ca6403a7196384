import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyVerseCard } from './daily-verse-card';
import { JournalTiles } from './journal-tiles';
import { formatWeekdayDate } from '../../domain/local-date';
import { useCurrentDate } from '../../services/use-current-date';
import { Screen } from '../../ui/screen';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ScreenTitle } from '../../ui/screen-title';
import { TodayEntryRow } from '../journal-entries';
import { PlanCard } from '../plan';

export function JournalScreen(): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle isTabRoot overline={formatWeekdayDate(currentDate)} title="Journal" />
        <View style={styles.sections}>
          <DailyVerseCard date={currentDate} onTextPress={() => router.navigate('/today')} />
          <TodayEntryRow />
          <PlanCard />
          <JournalTiles />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12 },
});
