import { z } from 'zod';

import { findBook } from './books';
import { decodeVerseId, type ChapterLocation } from './verse-id';

/** The verse count of Psalm 119, the longest chapter. */
const MAX_CHAPTER_VERSE_COUNT = 176;

export function isValidChapter({ bookId, chapter }: ChapterLocation): boolean {
  const book = findBook(bookId);
  return book !== undefined && Number.isInteger(chapter) && chapter >= 1 && chapter <= book.chapterCount;
}

/** Accepts an id in an existing chapter. Only the database knows whether that chapter has the verse. */
export const verseIdSchema = z.int().refine((verseId) => {
  const location = decodeVerseId(verseId);
  return isValidChapter(location) && location.verse >= 1 && location.verse <= MAX_CHAPTER_VERSE_COUNT;
}, 'Invalid verse id');

/** A route parameter that holds one verse id. */
export const verseIdParameterSchema = z.string().transform(Number).pipe(verseIdSchema);

/** A route parameter that holds comma-separated verse ids. */
export const verseIdListParameterSchema = z
  .string()
  .transform((parameter) => parameter.split(',').map(Number))
  .pipe(z.array(verseIdSchema).max(MAX_CHAPTER_VERSE_COUNT));
