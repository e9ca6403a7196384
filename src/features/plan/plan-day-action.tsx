import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RestartPlanButton } from './restart-plan-button';
import type { PlanDay } from '../../domain/plan/plan-days';
import { formatPassageReference } from '../../domain/plan/plan-passage';
import { findCurrentDay, listUnreadPassages, type PlanProgress } from '../../domain/plan/plan-progress';
import { buildPassagePath } from '../../domain/plan/plan-routes';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon-badge';

interface PlanDayActionProps {
  planDay: PlanDay;
  progress: PlanProgress;
  onDaySelect: (day: number) => void;
}

/** The next step from `planDay`: its first unread passage, then the current day, then a restart. */
export function PlanDayAction({ planDay, progress, onDaySelect }: PlanDayActionProps): ReactElement {
  const [unreadPassage] = listUnreadPassages(progress, planDay);
  if (unreadPassage) {
    return (
      <Button
        label={`Read ${formatPassageReference(unreadPassage)}`}
        onPress={() => router.navigate(buildPassagePath(unreadPassage))}
      />
    );
  }

  const currentDay = findCurrentDay(progress);
  if (currentDay) {
    return <Button label={`Continue with day ${currentDay.day}`} onPress={() => onDaySelect(currentDay.day)} />;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={Award} />
        <AppText role="heading" variant="heading">
          Completed
        </AppText>
      </View>
      <AppText variant="secondary">You’ve read the whole story, from creation to all things new.</AppText>
      <RestartPlanButton onConfirm={() => onDaySelect(1)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
});
