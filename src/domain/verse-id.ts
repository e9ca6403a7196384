export interface ChapterLocation {
  bookId: number;
  chapter: number;
}

export interface VerseLocation extends ChapterLocation {
  verse: number;
}

/** An inclusive range of verse ids. */
export interface VerseRange {
  startVerseId: number;
  endVerseId: number;
}

const BOOK_MULTIPLIER = 1_000_000;
const CHAPTER_MULTIPLIER = 1_000;

/** The verse number that ends a whole-chapter range. It is higher than any real verse number. */
export const MAX_VERSE_NUMBER = CHAPTER_MULTIPLIER - 1;

export function encodeVerseId({ bookId, chapter, verse }: VerseLocation): number {
  return bookId * BOOK_MULTIPLIER + chapter * CHAPTER_MULTIPLIER + verse;
}

export function decodeVerseId(verseId: number): VerseLocation {
  return {
    bookId: Math.floor(verseId / BOOK_MULTIPLIER),
    chapter: Math.floor((verseId % BOOK_MULTIPLIER) / CHAPTER_MULTIPLIER),
    verse: verseId % CHAPTER_MULTIPLIER,
  };
}

export function getSingleVerseRange(verseId: number): VerseRange {
  return { startVerseId: verseId, endVerseId: verseId };
}

/** Returns the range from verse 1 to `MAX_VERSE_NUMBER`, which stands for the whole chapter. */
export function getChapterRange({ bookId, chapter }: ChapterLocation): VerseRange {
  return {
    startVerseId: encodeVerseId({ bookId, chapter, verse: 1 }),
    endVerseId: encodeVerseId({ bookId, chapter, verse: MAX_VERSE_NUMBER }),
  };
}

export function coversWholeChapters({ startVerseId, endVerseId }: VerseRange): boolean {
  return decodeVerseId(startVerseId).verse === 1 && decodeVerseId(endVerseId).verse === MAX_VERSE_NUMBER;
}

export function containsVerse({ startVerseId, endVerseId }: VerseRange, verseId: number): boolean {
  return verseId >= startVerseId && verseId <= endVerseId;
}

/** Merges consecutive `verseIds` into ranges, in canonical order. */
export function mergeVerseIds(verseIds: readonly number[]): VerseRange[] {
  const sortedVerseIds = [...new Set(verseIds)].sort((left, right) => left - right);
  const ranges: VerseRange[] = [];
  for (const verseId of sortedVerseIds) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endVerseId === verseId - 1) lastRange.endVerseId = verseId;
    else ranges.push(getSingleVerseRange(verseId));
  }
  return ranges;
}
