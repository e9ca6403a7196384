import { zipWith } from 'es-toolkit/array/zipWith';

import { getLesson } from './lesson-store';
import type { Handout } from '../../domain/lessons/handout-text';
import type { Lesson, LessonPassage } from '../../domain/lessons/lesson';
import type { PassagePreview } from '../../domain/passage-preview';
import type { SqlExecutor } from '../../services/database';
import { listPassagePreviews } from '../verses/passage-preview-store';
import { listChapterVersesInRanges } from '../verses/verse-store';

export interface PassageWithPreview extends LessonPassage {
  preview: PassagePreview;
}

export async function getLessonWithPreviews(
  executor: SqlExecutor,
  lessonId: string,
): Promise<Lesson<PassageWithPreview> | null> {
  const lesson = await getLesson(executor, lessonId);
  if (!lesson) return null;
  const previews = await listPassagePreviews(executor, lesson.passages);
  return { ...lesson, passages: zipWith(lesson.passages, previews, (passage, preview) => ({ ...passage, preview })) };
}

/** Reads the full text of `lesson`. It never reads the notes table, so a private note cannot reach a handout. */
export async function getHandout(
  executor: SqlExecutor,
  lesson: Lesson,
  { includesComments }: { includesComments: boolean },
): Promise<Handout> {
  const verseLists = await listChapterVersesInRanges(executor, lesson.passages);
  const passages = zipWith(lesson.passages, verseLists, (passage, verses) => ({
    ...passage,
    verses,
    comment: includesComments ? passage.comment : '',
  }));
  return { title: lesson.title, passages };
}
