import { uniq } from 'es-toolkit/array/uniq';

import type { TextRange } from '../verse';

/** Words to find side by side in a verse, with any punctuation between them. */
export interface HighlightTarget {
  words: readonly string[];
  isPrefix: boolean;
}

const POSSESSIVE_ENDING = '’s';

/** A spelling that ends in `*` is a prefix. */
export function createHighlightTargets(spellings: readonly string[]): HighlightTarget[] {
  return uniq(spellings).map((spelling) => ({
    words: spelling.replace('*', '').split(' '),
    isPrefix: spelling.endsWith('*'),
  }));
}

/** Returns the ranges of `targets` in `verseText`, in order. Compiling a RegExp for each query is slower than this. */
export function findHighlightRanges(verseText: string, targets: readonly HighlightTarget[]): TextRange[] {
  const text = verseText.toLowerCase();
  const ranges: TextRange[] = [];
  for (const target of targets) {
    const firstWord = target.words[0];
    if (!firstWord) continue;
    for (let start = text.indexOf(firstWord); start !== -1; start = text.indexOf(firstWord, start + 1)) {
      const end = isLetterAt(text, start - 1) ? null : findTargetEnd(text, start, target);
      if (end !== null) ranges.push({ start, end });
    }
  }
  return mergeOverlappingRanges(ranges);
}

/** Returns the offset at which `target` ends, or null when `text` does not have it at `start`. */
function findTargetEnd(text: string, start: number, { words, isPrefix }: HighlightTarget): number | null {
  let offset = start;
  for (const word of words) {
    while (offset < text.length && !isLetterAt(text, offset)) offset++;
    if (!text.startsWith(word, offset)) return null;
    offset += word.length;
    while (isPrefix && isLetterAt(text, offset)) offset++;
    if (isLetterAt(text, offset)) return null;
  }
  return text.startsWith(POSSESSIVE_ENDING, offset) ? offset + POSSESSIVE_ENDING.length : offset;
}

/** The ASV has no digits and no accented letters. */
function isLetterAt(lowercaseText: string, offset: number): boolean {
  const character = lowercaseText.charAt(offset);
  return character >= 'a' && character <= 'z';
}

function mergeOverlappingRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start < lastRange.end) lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}
