import type { TextRange, Verse } from './verse';

export interface TextSegment {
  start: number;
  text: string;
  isItalic: boolean;
  isMatch: boolean;
}

export type StyledText = Pick<Verse, 'text' | 'italicRanges'>;

/** Splits `visibleRange` of the text at each boundary of an italic or match range. All offsets refer to the whole text. */
export function splitTextSegments(
  { text, italicRanges }: StyledText,
  matchRanges: readonly TextRange[] = [],
  visibleRange: TextRange = { start: 0, end: text.length },
): TextSegment[] {
  const innerOffsets = [...italicRanges, ...matchRanges]
    .flatMap((range) => [range.start, range.end])
    .filter((offset) => offset > visibleRange.start && offset < visibleRange.end);
  const startOffsets = [...new Set([visibleRange.start, ...innerOffsets])].sort((left, right) => left - right);
  return startOffsets.map((start, index) => ({
    start,
    text: text.slice(start, startOffsets[index + 1] ?? visibleRange.end),
    isItalic: containsOffset(italicRanges, start),
    isMatch: containsOffset(matchRanges, start),
  }));
}

function containsOffset(ranges: readonly TextRange[], offset: number): boolean {
  return ranges.some((range) => offset >= range.start && offset < range.end);
}

/** Joins `parts` with spaces, and moves their italic ranges to match. */
export function joinStyledTexts(parts: readonly StyledText[]): StyledText {
  const italicRanges: TextRange[] = [];
  let offset = 0;
  for (const part of parts) {
    for (const range of part.italicRanges) italicRanges.push({ start: range.start + offset, end: range.end + offset });
    offset += part.text.length + 1;
  }
  return { text: parts.map((part) => part.text).join(' '), italicRanges };
}
