import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { deletePlanProgress, getPlanProgress, markPassageDone, markPassageUnread } from './plan-store';
import type { PassageKey } from '../../domain/plan/plan-passage';
import type { PlanProgress } from '../../domain/plan/plan-progress';
import { useServices } from '../../services/services-context';

const PLAN_TABLES = ['plan_progress', 'plan_state'] as const;

export function usePlanProgress(): UseQueryResult<PlanProgress> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['plan', 'progress'],
    queryFn: () => getPlanProgress(database),
    meta: { readTables: PLAN_TABLES },
  });
}

export function useMarkPassageDone(): UseMutationResult<void, Error, PassageKey> {
  const { database, haptics } = useServices();
  return useMutation({
    mutationFn: (passageKey) => markPassageDone(database, passageKey, Date.now()),
    onSuccess: () => haptics.playLightImpact(),
    meta: { writtenTables: PLAN_TABLES, failureSummary: 'Couldn’t mark the passage as read.' },
  });
}

export function useMarkPassageUnread(): UseMutationResult<void, Error, PassageKey> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (passageKey) => markPassageUnread(database, passageKey),
    meta: { writtenTables: PLAN_TABLES, failureSummary: 'Couldn’t mark the passage as unread.' },
  });
}

export function useRestartPlan(): UseMutationResult<void, Error, void> {
  const { database } = useServices();
  return useMutation({
    mutationFn: () => deletePlanProgress(database),
    meta: { writtenTables: PLAN_TABLES, failureSummary: 'Couldn’t restart the plan.' },
  });
}
