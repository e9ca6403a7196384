import { z } from 'zod';

import { findPassage, getPassageRange, type PassageKey } from '../plan/plan-passage';
import { encodeVerseId, MAX_VERSE_NUMBER, type ChapterLocation, type VerseRange } from '../verse-id';
import { isValidChapter } from '../verse-id-schema';

export interface ReaderRoute {
  location: ChapterLocation;
  /** The verses to scroll to and flash. Null opens the chapter at its start. */
  targetRange: VerseRange | null;
  planPassage: { key: PassageKey; range: VerseRange } | null;
}

const integerSchema = z.string().regex(/^\d+$/).transform(Number);
const verseNumberSchema = integerSchema.pipe(z.number().min(1).max(MAX_VERSE_NUMBER));

const parametersSchema = z
  .object({
    bookId: integerSchema,
    chapter: integerSchema,
    verse: verseNumberSchema.optional(),
    endVerse: verseNumberSchema.optional(),
    planDay: integerSchema.optional(),
    passageIndex: integerSchema.optional(),
  })
  .refine(isValidChapter)
  .refine(({ verse, endVerse }) => endVerse === undefined || (verse !== undefined && endVerse >= verse));

/** Returns null for invalid `parameters`. Only the database knows whether the chapter has the verse. */
export function parseReaderRoute(parameters: unknown): ReaderRoute | null {
  const { data } = parametersSchema.safeParse(parameters);
  if (!data) return null;

  const { bookId, chapter, verse, endVerse, planDay, passageIndex } = data;
  const location = { bookId, chapter };
  const targetRange = verse === undefined ? null : createRange(location, verse, endVerse ?? verse);
  if (planDay === undefined || passageIndex === undefined) return { location, targetRange, planPassage: null };

  const key = { day: planDay, passageIndex };
  const passage = findPassage(key);
  if (passage?.bookId !== bookId || passage.chapter !== chapter) return null;
  return { location, targetRange, planPassage: { key, range: getPassageRange(passage) } };
}

function createRange(location: ChapterLocation, startVerse: number, endVerse: number): VerseRange {
  return {
    startVerseId: encodeVerseId({ ...location, verse: startVerse }),
    endVerseId: encodeVerseId({ ...location, verse: endVerse }),
  };
}
