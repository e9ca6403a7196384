import type { Verse } from '../verse';
import type { VerseRange } from '../verse-id';

/** A passage in a list shows at most this many verses. The Reader shows the rest. */
export const MAX_PREVIEW_VERSE_COUNT = 4;

export interface PassagePreview {
  range: VerseRange;
  /** The first verses of `range`. */
  verses: readonly Verse[];
  /** True when `range` has more verses than `verses`. */
  isTruncated: boolean;
}
