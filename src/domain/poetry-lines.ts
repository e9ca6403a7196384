import type { ChapterVerse, TextRange } from './verse';

/** Returns the range of each poetry line, without the space that separates two lines. Empty for prose. */
export function listPoetryLineRanges({ text, poetryLineOffsets }: ChapterVerse): TextRange[] {
  return poetryLineOffsets.map((start, index) => ({
    start,
    end: start + text.slice(start, poetryLineOffsets[index + 1]).trimEnd().length,
  }));
}
