import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { LESSON_TABLES } from './lesson-queries';
import { changeLesson, deleteLesson, restoreLesson } from './lesson-store';
import { deletePassage, restorePassage, type PassagePosition } from './passage-store';
import type { Lesson } from '../../domain/lessons/lesson';
import type { DraftRecord } from '../../domain/notes/draft';
import { buildCommentDraftKey, listLessonDraftKeys } from '../../domain/notes/draft-key';
import { useServices } from '../../services/services-context';
import { deleteDrafts, restoreDrafts } from '../drafts/draft-store';

// Each deletion also deletes the drafts that it makes unreachable, and returns what its Undo needs.

interface DeletedLesson {
  lesson: Lesson;
  drafts: DraftRecord[];
}

interface DeletedPassage {
  position: PassagePosition;
  drafts: DraftRecord[];
}

export function useDeleteLesson(): UseMutationResult<DeletedLesson, Error, Lesson> {
  const { database, keyValueStore } = useServices();
  return useMutation({
    mutationFn: async (lesson) => {
      await deleteLesson(database, lesson.id);
      return { lesson, drafts: deleteDrafts(keyValueStore, listLessonDraftKeys(lesson)) };
    },
    meta: { writtenTables: LESSON_TABLES, failureSummary: 'Couldn’t delete the lesson.' },
  });
}

/** The caller shows a failure. */
export function useRestoreLesson(): UseMutationResult<void, Error, DeletedLesson> {
  const { database, keyValueStore } = useServices();
  return useMutation({
    mutationFn: async ({ lesson, drafts }) => {
      restoreDrafts(keyValueStore, drafts);
      await restoreLesson(database, lesson);
    },
    meta: { writtenTables: LESSON_TABLES, failureSummary: null },
  });
}

export function useDeletePassage(lessonId: string): UseMutationResult<DeletedPassage, Error, PassagePosition> {
  const { database, keyValueStore } = useServices();
  return useMutation({
    mutationFn: async (position) => {
      await changeLesson(database, { lessonId, updatedAt: Date.now() }, (transaction) =>
        deletePassage(transaction, lessonId, position.passage.id),
      );
      return { position, drafts: deleteDrafts(keyValueStore, [buildCommentDraftKey(lessonId, position.passage)]) };
    },
    meta: { writtenTables: LESSON_TABLES, failureSummary: 'Couldn’t remove the passage.' },
  });
}

/** The caller shows a failure. */
export function useRestorePassage(lessonId: string): UseMutationResult<void, Error, DeletedPassage> {
  const { database, keyValueStore } = useServices();
  return useMutation({
    mutationFn: async ({ position, drafts }) => {
      restoreDrafts(keyValueStore, drafts);
      await changeLesson(database, { lessonId, updatedAt: Date.now() }, (transaction) =>
        restorePassage(transaction, lessonId, position),
      );
    },
    meta: { writtenTables: LESSON_TABLES, failureSummary: null },
  });
}
