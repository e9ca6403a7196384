import { z } from 'zod';

import { FAVORITE_SOURCES, HIGHLIGHT_COLORS } from '../annotations';
import { BOOKS } from '../books';
import type { PassageKey } from '../plan/plan-passage';
import { translationIdSchema } from '../translation-contract';
import { decodeVerseId, type VerseRange } from '../verse-id';
import { isValidChapter, verseIdSchema } from '../verse-id-schema';

/** The upper limit of a JavaScript `Date`. Formatting a later timestamp throws. */
const MAX_TIMESTAMP = 8_640_000_000_000_000;

export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
const idSchema = z.string().min(1);

function areKeysUnique(keys: readonly (string | number)[]): boolean {
  return new Set(keys).size === keys.length;
}

/** An array in which no two records have the same key. A duplicate would silently replace the other record. */
export function createUniqueArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  getKey: (item: Item) => string | number,
): z.ZodType<Item[]> {
  return z.array(itemSchema).refine((items) => areKeysUnique(items.map(getKey)), 'Duplicate key');
}

export function formatPassageKey({ day, passageIndex }: PassageKey): string {
  return `${day}/${passageIndex}`;
}

function isValidRangeEnd({ startVerseId, endVerseId }: VerseRange): boolean {
  const end = decodeVerseId(endVerseId);
  return endVerseId >= startVerseId && end.bookId === decodeVerseId(startVerseId).bookId && isValidChapter(end);
}

const noteSchema = z.object({
  verseId: verseIdSchema,
  text: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const journalEntrySchema = noteSchema.extend({ date: z.iso.date() });

const highlightSchema = z.object({
  verseId: verseIdSchema,
  color: z.enum(HIGHLIGHT_COLORS),
  updatedAt: timestampSchema,
});

const favoriteSchema = z.object({
  verseId: verseIdSchema,
  source: z.enum(FAVORITE_SOURCES),
  createdAt: timestampSchema,
});

const lessonPassageSchema = z
  .object({ id: idSchema, startVerseId: verseIdSchema, endVerseId: z.int(), comment: z.string() })
  .refine(isValidRangeEnd, { message: 'Invalid range end', path: ['endVerseId'] });

const lessonSchema = z.object({
  id: idSchema,
  title: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  passages: z.array(lessonPassageSchema),
});

const lessonListSchema = createUniqueArraySchema(lessonSchema, ({ id }) => id).refine(
  (lessons) => areKeysUnique(lessons.flatMap(({ passages }) => passages.map(({ id }) => id))),
  'Duplicate passage id',
);

// The plan ignores a checkmark on a passage that it lacks, so a change to the plan cannot invalidate a backup.
const planPassageSchema = z.object({ day: z.int().min(1), passageIndex: z.int().min(0), doneAt: timestampSchema });

const historyEntrySchema = z
  .object({
    id: idSchema,
    bookId: z.int(),
    chapter: z.int(),
    translationId: translationIdSchema,
    openedAt: timestampSchema,
  })
  .refine(isValidChapter, 'Invalid chapter');

const recentSearchSchema = z.object({
  id: idSchema,
  query: z.string(),
  testament: z.enum(['ALL', 'OT', 'NT']),
  bookId: z.int().min(1).max(BOOKS.length).nullable(),
  resultCount: z.int().min(0),
  createdAt: timestampSchema,
});

/** The contents of every user table except the chapter cache. Text has no length limit, because a merge extends it. */
export const userRecordsSchema = z.object({
  notes: createUniqueArraySchema(noteSchema, ({ verseId }) => verseId),
  journalEntries: createUniqueArraySchema(journalEntrySchema, ({ date }) => date),
  highlights: createUniqueArraySchema(highlightSchema, ({ verseId }) => verseId),
  favorites: createUniqueArraySchema(favoriteSchema, ({ verseId }) => verseId),
  lessons: lessonListSchema,
  planStartDate: z.iso.date().nullable(),
  planProgress: createUniqueArraySchema(planPassageSchema, formatPassageKey),
  historyEntries: createUniqueArraySchema(historyEntrySchema, ({ id }) => id),
  recentSearches: createUniqueArraySchema(recentSearchSchema, ({ id }) => id),
});

export type UserRecords = z.infer<typeof userRecordsSchema>;
export type RecentSearchRecord = z.infer<typeof recentSearchSchema>;
