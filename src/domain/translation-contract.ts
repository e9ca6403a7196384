import { z } from 'zod';

import { MAX_VERSE_NUMBER } from './verse-id';

// The HTTP contract of the translations API, shared by the server, the app's client and the fake.

export const TRANSLATIONS_PATH = '/api/translations';
export const CHAPTER_ROUTE = `${TRANSLATIONS_PATH}/:translationId/:bookId/:chapter`;
export const HEALTH_PATH = '/health';

export const translationIdSchema = z.string().regex(/^[a-z0-9]{2,12}$/, 'must be 2 to 12 lowercase letters or digits');

/** Leading zeros are rejected so that each chapter has one URL, and so one CDN cache entry. */
const positiveIntegerParameterSchema = z
  .string()
  .regex(/^[1-9]\d*$/, 'must be a positive integer with no leading zero')
  .transform(Number);

/** The path parameters of `CHAPTER_ROUTE`. */
export const chapterRequestSchema = z.object({
  translationId: translationIdSchema,
  bookId: positiveIntegerParameterSchema,
  chapter: positiveIntegerParameterSchema,
});

/** Verses in the translation's own numbering. A number that the translation omits is absent. */
export const translationVersesSchema = z
  .array(z.object({ verse: z.int().min(1).max(MAX_VERSE_NUMBER), text: z.string().trim().min(1) }))
  .min(1)
  .refine(
    (verses) => verses.every(({ verse }, index) => verse > (verses[index - 1]?.verse ?? 0)),
    'verse numbers must be strictly ascending',
  );

export const chapterResponseSchema = z.object({
  translationId: translationIdSchema,
  bookId: z.int().positive(),
  chapter: z.int().positive(),
  verses: translationVersesSchema,
});

const translationSchema = z.object({ id: translationIdSchema, name: z.string().min(1) });

export const translationListResponseSchema = z.object({ translations: z.array(translationSchema) });

/** The body of every 4xx and 5xx response. `error` is the HTTP reason phrase. */
export const errorResponseSchema = z.object({ statusCode: z.int(), error: z.string(), message: z.string() });

export type ChapterRequest = z.infer<typeof chapterRequestSchema>;
export type ChapterResponse = z.infer<typeof chapterResponseSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type Translation = z.infer<typeof translationSchema>;
export type TranslationListResponse = z.infer<typeof translationListResponseSchema>;
export type TranslationVerse = z.infer<typeof translationVersesSchema>[number];

export function buildChapterRequestPath({ translationId, bookId, chapter }: ChapterRequest): string {
  return `${TRANSLATIONS_PATH}/${translationId}/${bookId}/${chapter}`;
}
