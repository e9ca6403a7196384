import { PLAN_DAYS, type PlanDay } from './plan-days';
import { listPassageKeys, type PassageKey } from './plan-passage';

export interface PlanProgress {
  /** The local date (YYYY-MM-DD) on which the first passage was checked, or null before that. */
  startDate: string | null;
  donePassages: readonly PassageKey[];
}

export type DayStatus = 'complete' | 'current' | 'incomplete';

export function isPassageDone(progress: PlanProgress, { day, passageIndex }: PassageKey): boolean {
  return progress.donePassages.some((key) => key.day === day && key.passageIndex === passageIndex);
}

export function listUnreadPassages(progress: PlanProgress, planDay: PlanDay): PassageKey[] {
  return listPassageKeys(planDay).filter((key) => !isPassageDone(progress, key));
}

export function isDayComplete(progress: PlanProgress, planDay: PlanDay): boolean {
  return listUnreadPassages(progress, planDay).length === 0;
}

export function countCompleteDays(progress: PlanProgress): number {
  return PLAN_DAYS.filter((planDay) => isDayComplete(progress, planDay)).length;
}

/** Formats "8/30". */
export function formatPlanProgress(progress: PlanProgress): string {
  return `${countCompleteDays(progress)}/${PLAN_DAYS.length}`;
}

/** Returns the lowest incomplete day, or undefined when the plan is complete. */
export function findCurrentDay(progress: PlanProgress): PlanDay | undefined {
  return PLAN_DAYS.find((planDay) => !isDayComplete(progress, planDay));
}

export function getDayStatus(progress: PlanProgress, planDay: PlanDay): DayStatus {
  if (isDayComplete(progress, planDay)) return 'complete';
  return findCurrentDay(progress)?.day === planDay.day ? 'current' : 'incomplete';
}

/** Returns the first unread passage of `planDay` after `passageIndex`, or else the first one before it. */
export function findNextPassage(
  progress: PlanProgress,
  planDay: PlanDay,
  passageIndex: number,
): PassageKey | undefined {
  const unreadPassages = listUnreadPassages(progress, planDay);
  return (
    unreadPassages.find((key) => key.passageIndex > passageIndex) ??
    unreadPassages.find((key) => key.passageIndex < passageIndex)
  );
}
