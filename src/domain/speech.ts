import { getVerseIndex } from './reader/chapter-verses';
import type { Verse } from './verse';

/** `text` is empty for a verse that the translation omits. Playback skips it. */
export type SpokenVerse = Pick<Verse, 'id' | 'text'>;

// These functions use list order, because bundled ids do not ascend in every translation's chapter.

/** Returns the first verse with text at or after `verseId`. */
export function findStartVerse(verses: readonly SpokenVerse[], verseId: number): SpokenVerse | null {
  return verses.slice(getVerseIndex(verses, verseId)).find(hasText) ?? null;
}

export function findNextVerse(verses: readonly SpokenVerse[], currentVerse: SpokenVerse | null): SpokenVerse | null {
  if (!currentVerse) return null;
  return verses.slice(verses.indexOf(currentVerse) + 1).find(hasText) ?? null;
}

export function findPreviousVerse(
  verses: readonly SpokenVerse[],
  currentVerse: SpokenVerse | null,
): SpokenVerse | null {
  return findNextVerse([...verses].reverse(), currentVerse);
}

function hasText({ text }: SpokenVerse): boolean {
  return text !== '';
}

/** Formats "1.0×". */
export function formatSpeechRate(rate: number): string {
  return `${rate.toFixed(1)}×`;
}
