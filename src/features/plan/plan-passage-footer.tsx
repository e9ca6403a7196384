import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PassageCheckmark } from './passage-checkmark';
import { useMarkPassageDone, useMarkPassageUnread, usePlanProgress } from '../../data/plan/plan-queries';
import { findPassage, findPlanDay, formatPassageReference } from '../../domain/plan/plan-passage';
import { findNextPassage, isPassageDone } from '../../domain/plan/plan-progress';
import { buildPassagePath, buildPlanDayPath } from '../../domain/plan/plan-routes';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextButton } from '../../ui/text-button';

interface PlanPassageFooterProps {
  planDay: number;
  passageIndex: number;
}

/** Follows the last verse of a plan passage in the Reader. Renders nothing when the props name no passage. */
export function PlanPassageFooter({ planDay: day, passageIndex }: PlanPassageFooterProps): ReactElement | null {
  const { data: progress } = usePlanProgress();
  const { mutate: markPassageDone } = useMarkPassageDone();
  const { mutate: markPassageUnread } = useMarkPassageUnread();

  const passageKey = { day, passageIndex };
  const planDay = findPlanDay(day);
  if (!progress || !planDay || !findPassage(passageKey)) return null;

  const isDone = isPassageDone(progress, passageKey);
  const nextPassage = findNextPassage(progress, planDay, passageIndex);
  return (
    <Card style={styles.card}>
      <AppText variant="sectionLabel">{`Day ${day} · Passage ${passageIndex + 1} of ${planDay.passages.length}`}</AppText>
      {isDone ? (
        <View style={styles.status}>
          <PassageCheckmark isDone />
          <AppText variant="serifRow" style={styles.statusText}>
            {nextPassage ? 'Marked as read' : `Day ${day} complete`}
          </AppText>
          <TextButton label="Undo" onPress={() => markPassageUnread(passageKey)} />
        </View>
      ) : (
        <Button icon={Check} label="Mark as read" onPress={() => markPassageDone(passageKey)} />
      )}
      {nextPassage && (
        <Button
          variant={isDone ? 'primary' : 'secondary'}
          label={`${nextPassage.passageIndex > passageIndex ? 'Next' : 'Still to read'}: ${formatPassageReference(nextPassage)}`}
          onPress={() => router.replace(buildPassagePath(nextPassage))}
        />
      )}
      {isDone && !nextPassage && (
        <Button label="Back to the plan" onPress={() => router.dismissTo(buildPlanDayPath(day))} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  status: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12 },
  statusText: { flex: 1 },
});
