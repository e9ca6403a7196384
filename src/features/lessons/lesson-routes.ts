import { z } from 'zod';

/** A missing or repeated parameter becomes an id that matches no row, which shows the not-found screen. */
export const lessonParametersSchema = z.object({ lessonId: z.string().catch(''), passageId: z.string().catch('') });

export function buildLessonPath(lessonId: string): string {
  return `/lessons/${encodeURIComponent(lessonId)}`;
}

export function buildAddPassagesPath(lessonId: string): string {
  return `${buildLessonPath(lessonId)}/add`;
}

export function buildCommentPath(lessonId: string, passageId: string): string {
  return `${buildLessonPath(lessonId)}/comment/${encodeURIComponent(passageId)}`;
}
