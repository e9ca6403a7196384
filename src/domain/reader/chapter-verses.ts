import type { ChapterVerse } from '../verse';
import { getChapterRange, type ChapterLocation, type VerseRange } from '../verse-id';

type IdentifiedVerse = Pick<ChapterVerse, 'id'>;

/**
 * Returns the last index when `verses` lacks `verseId`.
 * That happens only for the closing verses of Romans, which end a different chapter in the WEB.
 */
export function getVerseIndex(verses: readonly IdentifiedVerse[], verseId: number): number {
  const index = verses.findIndex(({ id }) => id === verseId);
  return index === -1 ? verses.length - 1 : index;
}

/** Returns the chapter's id range, extended to the `verses` that a translation moves into the chapter. */
export function getAnnotationRange(location: ChapterLocation, verses: readonly IdentifiedVerse[]): VerseRange {
  const { startVerseId, endVerseId } = getChapterRange(location);
  const verseIds = verses.map(({ id }) => id);
  return { startVerseId: Math.min(startVerseId, ...verseIds), endVerseId: Math.max(endVerseId, ...verseIds) };
}
