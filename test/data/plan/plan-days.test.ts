import { openNodeDatabase } from '../../../scripts/node-database';
import { listVerses, listVersesInRanges } from '../../../src/data/verses/verse-store';
import { PLAN_DAYS } from '../../../src/domain/plan/plan-days';
import { getPassageRange } from '../../../src/domain/plan/plan-passage';
import { encodeVerseId } from '../../../src/domain/verse-id';
import type { Database } from '../../../src/services/database';

const WORDS_PER_MINUTE = 180;
const ALL_PASSAGES = PLAN_DAYS.flatMap(({ passages }) => passages);

describe('PLAN_DAYS', () => {
  let database: Database;

  beforeAll(async () => {
    database = await openNodeDatabase();
  });

  it('numbers the days from 1 to 30', () => {
    expect(PLAN_DAYS.map(({ day }) => day)).toEqual(Array.from({ length: 30 }, (_, index) => index + 1));
  });

  it('has 2 to 4 passages on every day', () => {
    expect(PLAN_DAYS.filter(({ passages }) => passages.length < 2 || passages.length > 4)).toEqual([]);
  });

  it('has 10 to 15 minutes of reading on every day', () => {
    expect(PLAN_DAYS.filter(({ readingMinutes }) => readingMinutes < 10 || readingMinutes > 15)).toEqual([]);
  });

  it('starts and ends every passage on a bundled verse', async () => {
    const boundaryVerseIds = ALL_PASSAGES.flatMap(({ bookId, chapter, fromVerse, toVerse }) =>
      [fromVerse, toVerse].map((verse) => encodeVerseId({ bookId, chapter, verse: verse ?? 1 })),
    );

    const verses = await listVerses(database, boundaryVerseIds);

    expect(verses.map(({ id }) => id)).toEqual(boundaryVerseIds);
  });

  it('repeats no verse', async () => {
    const verses = (await listVersesInRanges(database, ALL_PASSAGES.map(getPassageRange))).flat();

    expect(new Set(verses.map(({ id }) => id)).size).toBe(verses.length);
  });

  it.each([...PLAN_DAYS])('has a reading time on day $day that matches its word count', async (planDay) => {
    const verses = (await listVersesInRanges(database, planDay.passages.map(getPassageRange))).flat();
    const wordCount = verses.flatMap(({ text }) => text.split(' ')).length;

    expect(planDay.readingMinutes).toBe(Math.round(wordCount / WORDS_PER_MINUTE));
  });
});
