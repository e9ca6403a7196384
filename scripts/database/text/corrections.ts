import { readFileSync } from 'node:fs';
import path from 'node:path';

import { escapeRegExp } from 'es-toolkit';

import { BOOKS } from '../../../src/domain/books';
import { formatVerseReference } from '../../../src/domain/reference-format';
import { encodeVerseId } from '../../../src/domain/verse-id';

const TABLE_FILE_NAMES = ['word-corrections.tsv', 'punctuation-corrections.tsv'];
const ROW_PATTERN = /^(\w+)\.(\d+)\.(\d+)\t([^\t]+)\t([^\t]+)$/;

export interface Correction {
  /** Verse number 0 addresses a Psalm title. */
  verseId: number;
  misprint: string;
  replacement: string;
}

/** Reads the rows of both tables, in the order in which they apply. */
export function readCorrections(): Correction[] {
  return TABLE_FILE_NAMES.flatMap((fileName) => {
    const lines = readFileSync(path.join(__dirname, fileName), 'utf8').trimEnd().split(/\r?\n/);
    return lines.slice(1).map(parseCorrectionRow);
  });
}

/** Parses "Ps.23.4<tab>thou I<tab>though I". */
export function parseCorrectionRow(row: string): Correction {
  const [, abbrev, chapter, verse, misprint, replacement] = ROW_PATTERN.exec(row) ?? [];
  const book = BOOKS.find((candidate) => candidate.abbrev === abbrev);
  if (!book || !misprint || !replacement || misprint === replacement) {
    throw new Error(`row must hold an OSIS verse, a misprint and a different correction, received "${row}"`);
  }
  const verseId = encodeVerseId({ bookId: book.id, chapter: Number(chapter), verse: Number(verse) });
  return { verseId, misprint, replacement };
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
    // A correction that inserts words still matches after the source gains them, so that case needs its own check.
    const isInsertion = replacement.includes(misprint) && replacement.split(' ').length > misprint.split(' ').length;
    if (isInsertion && markup.includes(replacement)) {
      throw new Error(`replacement "${replacement}" is already in ${formatVerseReference(verseId)}`);
    }
    correctedMarkups.set(verseId, segments.join(replacement));
  }
  return correctedMarkups;
}
