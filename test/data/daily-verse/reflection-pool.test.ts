import { openNodeDatabase } from '../../../scripts/node-database';
import { listVerses } from '../../../src/data/verses/verse-store';
import { getBook } from '../../../src/domain/books';
import { REFLECTION_POOL } from '../../../src/domain/daily-verse/reflection-pool';
import { buildTeaser } from '../../../src/domain/daily-verse/teaser';
import type { Verse } from '../../../src/domain/verse';
import { decodeVerseId } from '../../../src/domain/verse-id';

const POOL_BOOKS = REFLECTION_POOL.map((verseId) => getBook(decodeVerseId(verseId).bookId));

describe('REFLECTION_POOL', () => {
  let verses: Verse[];

  beforeAll(async () => {
    verses = await listVerses(await openNodeDatabase(), REFLECTION_POOL);
  });

  it('has an entry for each day of a leap year', () => {
    expect(REFLECTION_POOL).toHaveLength(366);
  });

  it('refers to 366 bundled verses with distinct texts', () => {
    expect(new Set(verses.map(({ text }) => text)).size).toBe(366);
  });

  it('has no verse that starts or ends inside a sentence', () => {
    expect(verses.filter(({ text }) => !/^[A-Z].*[.?!]$/.test(text))).toEqual([]);
  });

  it('has no verse longer than 200 characters', () => {
    expect(verses.filter(({ text }) => text.length > 200)).toEqual([]);
  });

  it('has no teaser longer than 80 characters', () => {
    expect(verses.filter(({ text }) => buildTeaser(text).length > 80)).toEqual([]);
  });

  it('uses different books on consecutive days', () => {
    expect(POOL_BOOKS.filter((book, index) => book === POOL_BOOKS[index - 1])).toEqual([]);
  });

  it.each(['OT', 'NT'])('has at least 150 verses from the %s', (testament) => {
    expect(POOL_BOOKS.filter((book) => book.testament === testament).length).toBeGreaterThanOrEqual(150);
  });
});
