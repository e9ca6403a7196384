import type { Verse } from './verse';
import type { VerseRange } from './verse-id';

export interface PassagePreview {
  range: VerseRange;
  /** The first verses of `range`. */
  verses: readonly Verse[];
  /** True when `range` has more verses than `verses`. */
  isTruncated: boolean;
}

const MAX_COMPLETE_VERSE_COUNT = 6;
const TRUNCATED_VERSE_COUNT = 3;

/** Returns the part of `range` that a list shows: all of a short passage, or the start of a long one. */
export function getPreviewRange(range: VerseRange): VerseRange {
  const { startVerseId, endVerseId } = range;
  if (endVerseId - startVerseId < MAX_COMPLETE_VERSE_COUNT) return range;
  return { startVerseId, endVerseId: startVerseId + TRUNCATED_VERSE_COUNT - 1 };
}
