import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import {
  changeLesson,
  countLessons,
  createLesson,
  listLessonSummaries,
  type LessonSummary,
  type NewLesson,
} from './lesson-store';
import { getLessonWithPreviews, type PassageWithPreview } from './lesson-text-store';
import type { Lesson } from '../../domain/lessons/lesson';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';

export const LESSON_TABLES = ['lessons', 'lesson_passages'] as const;

export function useLessonSummaries(): UseQueryResult<LessonSummary[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['lessons', 'list'],
    queryFn: () => listLessonSummaries(database),
    meta: { readTables: LESSON_TABLES },
  });
}

export function useLessonCount(): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['lessons', 'count'],
    queryFn: () => countLessons(database),
    meta: { readTables: LESSON_TABLES },
  });
}

export function useLesson(lessonId: string): UseQueryResult<Lesson<PassageWithPreview> | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['lessons', 'detail', lessonId],
    queryFn: () => getLessonWithPreviews(database, lessonId),
    meta: { readTables: LESSON_TABLES },
  });
}

export function useCreateLesson(): UseMutationResult<string, Error, NewLesson> {
  const { database, haptics } = useServices();
  return useMutation({
    mutationFn: (newLesson) => createLesson(database, newLesson, Date.now()),
    onSuccess: () => haptics.playLightImpact(),
    meta: { writtenTables: LESSON_TABLES, failureSummary: 'Couldn’t create the lesson.' },
  });
}

export interface LessonChange<Value> {
  lessonId: string;
  value: Value;
}

/** Runs `applyChange`, a store function such as `appendPassages`, as one change to a lesson. */
export function useLessonChange<Value, Result>(
  applyChange: (transaction: SqlExecutor, lessonId: string, value: Value) => Promise<Result>,
  { failureSummary = 'Couldn’t change the lesson.' }: { failureSummary?: string | null } = {},
): UseMutationResult<Result, Error, LessonChange<Value>> {
  const { database, haptics } = useServices();
  return useMutation({
    mutationFn: ({ lessonId, value }) =>
      changeLesson(database, { lessonId, updatedAt: Date.now() }, (transaction) =>
        applyChange(transaction, lessonId, value),
      ),
    onSuccess: () => haptics.playLightImpact(),
    meta: { writtenTables: LESSON_TABLES, failureSummary },
  });
}
