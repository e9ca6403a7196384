import { z } from 'zod';

import { readPackageData } from './package-data';
import type { SourceVerse } from './source-verse';
import { BOOKS } from '../../src/domain/books';
import type { VerseLocation } from '../../src/domain/verse-id';

const SONG_OF_SOLOMON_BOOK_ID = 22;

const BOOK_IDS_BY_NAME = new Map<string, number>([
  ...BOOKS.map((book) => [book.name, book.id] as const),
  ["Solomon's Song", SONG_OF_SOLOMON_BOOK_ID],
]);

const textsByReferenceSchema = z.record(z.string(), z.string());

/** Returns every verse of the King James Version, in canonical order. */
export function readKjvVerses(): SourceVerse[] {
  const textsByReference = textsByReferenceSchema.parse(readPackageData('kjv/json/verses-1769.json'));
  return Object.entries(textsByReference).map(([reference, text]) => ({
    ...parseReference(reference),
    text: cleanText(text),
  }));
}

function parseReference(reference: string): VerseLocation {
  const [, bookName = '', chapter, verse] = /^(.+) (\d+):(\d+)$/.exec(reference) ?? [];
  const bookId = BOOK_IDS_BY_NAME.get(bookName);
  if (bookId === undefined) throw new Error(`reference must have the form "John 3:16", received "${reference}"`);
  return { bookId, chapter: Number(chapter), verse: Number(verse) };
}

/** Removes paragraph marks (`#`) and the brackets around supplied words, and uses typographic punctuation. */
function cleanText(text: string): string {
  return text
    .replace(/[#[\]]/g, '')
    .replaceAll("'", '’')
    .replaceAll('--', '—')
    .replace(/ +/g, ' ')
    .trim();
}
