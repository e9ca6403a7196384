import type BetterSqlite3 from 'better-sqlite3';

import { readKjvVerses, readWebVerses, type SourceVerse } from '../../../server/sources';
import { splitWords, type Word } from '../../../src/domain/search/normalizer';
import { encodeVerseId } from '../../../src/domain/verse-id';
import { getBundledVerseId } from '../../../src/domain/versification';

export interface Wording {
  text: string;
  words: Word[];
}

/** One bundled verse in each indexed translation. A translation that lacks the verse has an empty wording. */
export interface ParallelVerse {
  verseId: number;
  asv: Wording;
  kjv: Wording;
  web: Wording;
}

/** Returns every bundled verse in canonical order. */
export function readCorpus(connection: BetterSqlite3.Database): ParallelVerse[] {
  const kjvTexts = mapTextsByBundledId('kjv', readKjvVerses());
  const webTexts = mapTextsByBundledId('web', readWebVerses());
  const rows = connection.prepare<[], { id: number; text: string }>('SELECT id, text FROM verses ORDER BY id').all();
  return rows.map(({ id, text }) => ({
    verseId: id,
    asv: createWording(text),
    kjv: createWording(kjvTexts.get(id) ?? ''),
    web: createWording(webTexts.get(id) ?? ''),
  }));
}

/** Returns the title of each psalm that has one, by chapter. */
export function readPsalmTitles(connection: BetterSqlite3.Database): Map<number, Wording> {
  const rows = connection
    .prepare<[], { chapter: number; text: string }>('SELECT chapter, text FROM psalm_titles')
    .all();
  return new Map(rows.map(({ chapter, text }) => [chapter, createWording(text)]));
}

export function listWordings({ asv, kjv, web }: ParallelVerse): Wording[] {
  return [asv, kjv, web];
}

function mapTextsByBundledId(translationId: string, verses: readonly SourceVerse[]): Map<number, string> {
  return new Map(verses.map((verse) => [getBundledVerseId(translationId, encodeVerseId(verse)), verse.text]));
}

function createWording(text: string): Wording {
  return { text, words: splitWords(text) };
}
