import { parseOsisVerse, readTableRows } from './table-file';

export interface LineCorrection {
  verseId: number;
  /** Consecutive words of the verse, with " / " at each line break among them. */
  excerpt: string;
}

const LINE_SEPARATOR = ' / ';

/** The table is model-labelled. It decides the breaks that capitals leave ambiguous, such as one before a name. */
export function readLineCorrections(): LineCorrection[] {
  return readTableRows('line-corrections.tsv').map(([verse = '', excerpt = '']) => ({
    verseId: parseOsisVerse(verse),
    excerpt,
  }));
}

/** Replaces the `lineOffsets` inside `excerpt` with its own breaks. Throws unless its words occur once in `text`. */
export function applyLineCorrection(text: string, lineOffsets: readonly number[], excerpt: string): number[] {
  const lines = excerpt.split(LINE_SEPARATOR);
  const phrase = lines.join(' ');
  const start = text.indexOf(phrase);
  if (start === -1 || start !== text.lastIndexOf(phrase)) {
    throw new Error(`excerpt "${excerpt}" must occur once in "${text}"`);
  }

  const correctedOffsets = lineOffsets.filter((offset) => offset <= start || offset > start + phrase.length);
  let lineOffset = start;
  for (const line of lines.slice(0, -1)) {
    lineOffset += line.length + 1;
    correctedOffsets.push(lineOffset);
  }
  return correctedOffsets.sort((left, right) => left - right);
}
