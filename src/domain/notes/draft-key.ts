import { z } from 'zod';

import type { Lesson } from '../lessons/lesson';
import type { VerseRange } from '../verse-id';
import { verseIdParameterSchema } from '../verse-id-schema';

// Backups store these keys, so their formats are part of the backup format.

/** What a draft of the Notes list belongs to. */
export type DraftTarget = { kind: 'note'; verseId: number } | { kind: 'journalEntry'; date: string };

export function buildNoteDraftKey(verseId: number): string {
  return `note.${verseId}`;
}

export function buildJournalEntryDraftKey(date: string): string {
  return `journal-entry.${date}`;
}

/** The range identifies the passage, because a restore can replace a passage's id. */
export function buildCommentDraftKey(lessonId: string, { startVerseId, endVerseId }: VerseRange): string {
  return `lesson-comment.${lessonId}.${startVerseId}-${endVerseId}`;
}

export function buildReferenceListDraftKey(lessonId: string): string {
  return `lesson-references.${lessonId}`;
}

/** Returns every key under which `lesson` can have a draft. */
export function listLessonDraftKeys({ id, passages }: Lesson): string[] {
  return [buildReferenceListDraftKey(id), ...passages.map((passage) => buildCommentDraftKey(id, passage))];
}

/** Returns null for the key of any other draft, such as a lesson comment. */
export function parseDraftKey(draftKey: string): DraftTarget | null {
  const [namespace, id] = draftKey.split('.');
  const { data: verseId } = verseIdParameterSchema.safeParse(id);
  if (namespace === 'note' && verseId !== undefined) return { kind: 'note', verseId };
  const { data: date } = z.iso.date().safeParse(id);
  if (namespace === 'journal-entry' && date !== undefined) return { kind: 'journalEntry', date };
  return null;
}
