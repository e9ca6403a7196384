import { buildSearchText } from './search-text';
import type { TextRange } from '../verse';

export interface Excerpt {
  text: string;
  /** The occurrences of the search terms in `text`. */
  matchRanges: TextRange[];
}

const MAX_EXCERPT_LENGTH = 240;
/** The characters shown before the first match, unless the match is near the end of the text. */
const CONTEXT_LENGTH = 60;
const ELLIPSIS = '…';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;
const LEADING_LOW_SURROGATE = /^[\udc00-\udfff]/;

/** Returns a one-paragraph preview of `text`, around the first occurrence of any of `searchTerms`. */
export function buildExcerpt(text: string, searchTerms: readonly string[] = []): Excerpt {
  const paragraph = text.trim().replace(/\s+/g, ' ');
  const start = getExcerptStart(paragraph, findMatchRanges(paragraph, searchTerms)[0]?.start ?? 0);
  const end = start + MAX_EXCERPT_LENGTH;
  const body = paragraph.slice(start, end).replace(LEADING_LOW_SURROGATE, '').replace(TRAILING_HIGH_SURROGATE, '');
  const excerptText = (start > 0 ? ELLIPSIS : '') + body.trimEnd() + (end < paragraph.length ? ELLIPSIS : '');
  return { text: excerptText, matchRanges: findMatchRanges(excerptText, searchTerms) };
}

/** Prefers the start of a word. */
function getExcerptStart(paragraph: string, matchOffset: number): number {
  const minOffset = Math.min(matchOffset - CONTEXT_LENGTH, paragraph.length - MAX_EXCERPT_LENGTH);
  if (minOffset <= 0) return 0;
  return minOffset + paragraph.slice(minOffset, matchOffset).indexOf(' ') + 1;
}

/** Returns the ranges of `text` whose search text equals one of `searchTerms`, ordered by start. */
function findMatchRanges(text: string, searchTerms: readonly string[]): TextRange[] {
  if (searchTerms.length === 0) return [];
  const searchText = buildSearchText(text);
  const sourceOffsets = listSourceOffsets(text);
  const ranges: TextRange[] = [];
  for (const term of searchTerms) {
    for (let index = searchText.indexOf(term); index !== -1; index = searchText.indexOf(term, index + term.length)) {
      ranges.push({ start: sourceOffsets[index] ?? 0, end: sourceOffsets[index + term.length] ?? text.length });
    }
  }
  return ranges.sort((left, right) => left.start - right.start);
}

/** Maps each offset in `buildSearchText(text)` to an offset in `text`. They differ after "ß" or a combining mark. */
function listSourceOffsets(text: string): number[] {
  const sourceOffsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const foldedLength = character < '\u0080' ? 1 : buildSearchText(character).length;
    for (let count = 0; count < foldedLength; count++) sourceOffsets.push(offset);
    offset += character.length;
  }
  return sourceOffsets;
}
