import type { TextRange } from '../verse';
import { findHighlightRanges, type HighlightTarget } from './highlights';

export interface Snippet {
  /** The verse, or the part of it around the matched words with "…" at each cut. */
  text: string;
  /** Offsets into `text`, in order and never overlapping. */
  highlightRanges: TextRange[];
}

/** About four lines on a phone. A snippet is longer when its highlights are further apart. */
const TARGET_SNIPPET_LENGTH = 160;

/** A cut that would remove fewer characters saves no line. */
const MIN_CUT_LENGTH = 20;

const ELLIPSIS = '…';

/** Shortens `verseText` around its highlights. No highlight is ever cut. */
export function buildSnippet(verseText: string, highlightTargets: readonly HighlightTarget[]): Snippet {
  const ranges = findHighlightRanges(verseText, highlightTargets);
  const excerpt = selectExcerpt(verseText, { start: ranges[0]?.start ?? 0, end: ranges.at(-1)?.end ?? 0 });

  const leadingText = excerpt.start > 0 ? ELLIPSIS : '';
  const trailingText = excerpt.end < verseText.length ? ELLIPSIS : '';
  const offset = leadingText.length - excerpt.start;
  return {
    text: leadingText + verseText.slice(excerpt.start, excerpt.end) + trailingText,
    highlightRanges: ranges.map(({ start, end }) => ({ start: start + offset, end: end + offset })),
  };
}

/** Widens `requiredRange` evenly to the target length, and then to the nearest spaces. */
function selectExcerpt(text: string, requiredRange: TextRange): TextRange {
  const requiredLength = requiredRange.end - requiredRange.start;
  const length = Math.max(TARGET_SNIPPET_LENGTH, requiredLength);
  const centeredStart = requiredRange.start - Math.floor((length - requiredLength) / 2);
  const start = Math.max(0, Math.min(centeredStart, text.length - length));

  const wordStart = text.lastIndexOf(' ', start) + 1;
  const wordEnd = text.indexOf(' ', start + length);
  return {
    start: wordStart < MIN_CUT_LENGTH ? 0 : wordStart,
    end: wordEnd === -1 || text.length - wordEnd < MIN_CUT_LENGTH ? text.length : wordEnd,
  };
}
