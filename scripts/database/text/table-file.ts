import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BOOKS } from '../../../src/domain/books';
import { encodeVerseId } from '../../../src/domain/verse-id';

/** Reads a tab-separated file in this directory, without its header. Throws when a row has a missing or extra cell. */
export function readTableRows(fileName: string): string[][] {
  const lines = readFileSync(path.join(__dirname, fileName), 'utf8').trimEnd().split(/\r?\n/);
  const [header = [], ...rows] = lines.map((line) => line.split('\t'));
  for (const row of rows) {
    if (row.length !== header.length || row.includes('')) {
      throw new Error(`each row of ${fileName} must have ${header.length} cells, received ${JSON.stringify(row)}`);
    }
  }
  return rows;
}

/** Returns the verse id of an OSIS reference such as "Ps.23.4". */
export function parseOsisVerse(reference: string): number {
  const [, abbrev, chapter, verse] = /^(\w+)\.(\d+)\.(\d+)$/.exec(reference) ?? [];
  const book = BOOKS.find((candidate) => candidate.abbrev === abbrev);
  if (!book) throw new Error(`reference must be an OSIS verse such as "Ps.23.4", received "${reference}"`);
  return encodeVerseId({ bookId: book.id, chapter: Number(chapter), verse: Number(verse) });
}
