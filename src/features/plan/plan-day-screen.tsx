import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { z } from 'zod';

import { DayGrid } from './day-grid';
import { PassageRow } from './passage-row';
import { PlanDayAction } from './plan-day-action';
import { usePlanProgress } from '../../data/plan/plan-queries';
import { formatFullDate, parseLocalDate } from '../../domain/local-date';
import { findPlanDay, listPassageKeys } from '../../domain/plan/plan-passage';
import { formatPlanProgress, isDayComplete, isPassageDone } from '../../domain/plan/plan-progress';
import { AppText } from '../../ui/app-text';
import { ListGroup } from '../../ui/list-group';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ScreenTitle } from '../../ui/screen-title';
import { SectionHeader } from '../../ui/section-header';

const parametersSchema = z.object({ day: z.coerce.number().int() });

export function PlanDayScreen(): ReactElement {
  const parameters = parametersSchema.safeParse(useLocalSearchParams());
  const { data: progress } = usePlanProgress();
  const scrollViewRef = useRef<ScrollView>(null);

  const planDay = parameters.success ? findPlanDay(parameters.data.day) : undefined;
  if (!planDay) return <NotFoundScreen message="The plan runs from day 1 to day 30." />;

  function selectDay(day: number): void {
    router.setParams({ day: String(day) });
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  const isComplete = progress !== undefined && isDayComplete(progress, planDay);
  const summary = isComplete ? 'All read' : `About ${planDay.readingMinutes} minutes`;
  return (
    <Screen>
      <ScreenHeader title="30-day plan" />
      <ScreenScrollView ref={scrollViewRef}>
        <ScreenTitle overline={`Day ${planDay.day} · ${summary}`} title={planDay.title} />
        {progress && (
          <>
            <View style={styles.passages}>
              <ListGroup>
                {listPassageKeys(planDay).map((key) => (
                  <PassageRow key={key.passageIndex} passageKey={key} isDone={isPassageDone(progress, key)} />
                ))}
              </ListGroup>
              <PlanDayAction planDay={planDay} progress={progress} onDaySelect={selectDay} />
            </View>
            <SectionHeader
              title="All days"
              trailing={<AppText variant="caption">{formatPlanProgress(progress)}</AppText>}
            />
            <DayGrid progress={progress} selectedDay={planDay.day} onDaySelect={selectDay} />
            {progress.startDate !== null && (
              <AppText variant="caption" style={styles.startDate}>
                {`Started ${formatFullDate(parseLocalDate(progress.startDate))}`}
              </AppText>
            )}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  passages: { gap: 14 },
  startDate: { marginTop: 16, textAlign: 'center' },
});
