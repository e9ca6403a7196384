import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestartPlanButton } from './restart-plan-button';
import { usePlanProgress } from '../../data/plan/plan-queries';
import { PLAN_DAYS } from '../../domain/plan/plan-days';
import { countCompleteDays, findCurrentDay, formatPlanProgress } from '../../domain/plan/plan-progress';
import { buildPlanDayPath } from '../../domain/plan/plan-routes';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { Touchable } from '../../ui/touchable';

export function PlanCard(): ReactElement {
  const { data: progress } = usePlanProgress();
  if (!progress) return <Card style={styles.card} />;

  const currentDay = findCurrentDay(progress);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.navigate(buildPlanDayPath(currentDay?.day ?? PLAN_DAYS.length))}
        style={styles.link}
      >
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="sectionLabel">30-day plan</AppText>
            <AppText variant="heading">
              {currentDay ? `Day ${currentDay.day} · ${currentDay.title}` : 'Completed'}
            </AppText>
          </View>
          <Icon icon={ChevronRight} size={18} />
        </View>
        <View style={styles.row}>
          <ProgressBar
            label="Days completed"
            value={countCompleteDays(progress)}
            maxValue={PLAN_DAYS.length}
            style={styles.progressBar}
          />
          <AppText variant="caption">{formatPlanProgress(progress)}</AppText>
        </View>
      </Touchable>
      {!currentDay && (
        <View style={styles.footer}>
          <RestartPlanButton />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // minHeight is the loaded height, so the tiles below do not move when the progress arrives.
  card: { minHeight: 106, padding: 0 },
  link: { gap: 8, padding: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1, gap: 4 },
  progressBar: { flex: 1 },
  footer: { paddingHorizontal: 16, paddingBottom: 16 },
});
