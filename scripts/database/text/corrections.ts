import { escapeRegExp } from 'es-toolkit';

import { parseOsisVerse, readTableRows } from './table-file';
import { formatVerseReference } from '../../../src/domain/reference-format';

export interface Correction {
  /** Verse number 0 addresses a Psalm title. */
  verseId: number;
  misprint: string;
  replacement: string;
}

/** Reads the rows of both tables, in the order in which they apply. */
export function readCorrections(): Correction[] {
  const rows = [...readTableRows('word-corrections.tsv'), ...readTableRows('punctuation-corrections.tsv')];
  return rows.map(([verse = '', misprint = '', replacement = '']) => ({
    verseId: parseOsisVerse(verse),
    misprint,
    replacement,
  }));
}

/** Throws unless each misprint occurs exactly once in its verse, as whole words. */
export function applyCorrections(
  markupByVerseId: ReadonlyMap<number, string>,
  corrections: readonly Correction[],
): Map<number, string> {
  const correctedMarkups = new Map(markupByVerseId);
  for (const { verseId, misprint, replacement } of corrections) {
    const markup = correctedMarkups.get(verseId) ?? '';
    const segments = markup.split(new RegExp(`(?<![A-Za-z])${escapeRegExp(misprint)}(?![A-Za-z])`));
    const matchCount = segments.length - 1;
    if (matchCount !== 1) {
      throw new Error(
        `misprint "${misprint}" must occur once in ${formatVerseReference(verseId)}, found ${matchCount}`,
      );
    }
    // A correction that only inserts text still matches after the source gains that text.
    const [textBefore = ''] = segments;
    const insertedPrefixLength = replacement.indexOf(misprint);
    if (insertedPrefixLength >= 0 && markup.startsWith(replacement, textBefore.length - insertedPrefixLength)) {
      throw new Error(`replacement "${replacement}" is already in ${formatVerseReference(verseId)}`);
    }
    correctedMarkups.set(verseId, segments.join(replacement));
  }
  return correctedMarkups;
}
