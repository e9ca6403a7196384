import { openNodeDatabase } from '../../../scripts/node-database';
import { getChapter, listVerses, listVersesInRanges } from '../../../src/data/verses/verse-store';
import { getChapterRange, getSingleVerseRange } from '../../../src/domain/verse-id';
import type { Database } from '../../../src/services/database';

const GENESIS_1_1 = 1_001_001;
const MATTHEW_17_21 = 40_017_021;
const JOHN_3_16 = 43_003_016;
const JOHN_3_17 = 43_003_017;

let database: Database;

beforeAll(async () => {
  database = await openNodeDatabase();
});

afterAll(() => database.closeConnection());

describe('getChapter', () => {
  it('returns the verses in order', async () => {
    const { verses } = await getChapter(database, { bookId: 19, chapter: 23 });

    expect(verses.map(({ verseNumber }) => verseNumber)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it.each<[number, number, string | null]>([
    [19, 23, 'A Psalm of David.'],
    [19, 86, 'A Prayer of David.'],
    [19, 1, null],
    [1, 23, null],
  ])('gives book %i chapter %i the Psalm title %s', async (bookId, chapter, expected) => {
    const { psalmTitle } = await getChapter(database, { bookId, chapter });

    expect(psalmTitle).toBe(expected);
  });

  it('returns the offset of each poetry line', async () => {
    const { verses } = await getChapter(database, { bookId: 19, chapter: 23 });

    expect(verses[3]?.poetryLineOffsets).toEqual([0, 62, 105]);
  });

  it('marks the verses that start a paragraph', async () => {
    const { verses } = await getChapter(database, { bookId: 1, chapter: 1 });

    const startVerses = verses.filter(({ startsParagraph }) => startsParagraph);
    expect(startVerses.map(({ verseNumber }) => verseNumber)).toEqual([1, 6, 9, 14, 20, 24, 26, 29]);
  });

  it('returns the letter heading of Psalm 119:89', async () => {
    const { verses } = await getChapter(database, { bookId: 19, chapter: 119 });

    expect(verses[88]?.heading).toBe('LAMEDH');
  });

  it('keeps an omitted verse in the numbering', async () => {
    const { verses } = await getChapter(database, { bookId: 40, chapter: 17 });

    expect(verses[20]).toMatchObject({ id: MATTHEW_17_21, verseNumber: 21, text: '', isOmitted: true });
  });

  it('rejects a chapter that does not exist', async () => {
    await expect(getChapter(database, { bookId: 43, chapter: 22 })).rejects.toThrow('bookId 43 and chapter 22');
  });
});

describe('listVerses', () => {
  it('keeps the requested order', async () => {
    const verses = await listVerses(database, [JOHN_3_16, GENESIS_1_1]);

    expect(verses.map(({ id }) => id)).toEqual([JOHN_3_16, GENESIS_1_1]);
  });

  it('skips an id that has no verse', async () => {
    const verses = await listVerses(database, [MATTHEW_17_21, JOHN_3_16, 0]);

    expect(verses.map(({ id }) => id)).toEqual([JOHN_3_16]);
  });

  it('returns the ranges of the supplied words', async () => {
    const [verse] = await listVerses(database, [19_118_029]);

    expect(verse?.italicRanges.map(({ start, end }) => verse.text.slice(start, end))).toEqual(['endureth']);
  });

  it('returns an empty list for no ids', async () => {
    expect(await listVerses(database, [])).toEqual([]);
  });
});

describe('listVersesInRanges', () => {
  it('returns one list for each range, even when ranges overlap', async () => {
    const verseLists = await listVersesInRanges(database, [
      { startVerseId: JOHN_3_16, endVerseId: JOHN_3_17 },
      getSingleVerseRange(GENESIS_1_1),
      getSingleVerseRange(JOHN_3_16),
    ]);

    const verseIdLists = verseLists.map((verses) => verses.map(({ id }) => id));
    expect(verseIdLists).toEqual([[JOHN_3_16, JOHN_3_17], [GENESIS_1_1], [JOHN_3_16]]);
  });

  it('returns every verse of a whole-chapter range', async () => {
    const [verses] = await listVersesInRanges(database, [getChapterRange({ bookId: 43, chapter: 3 })]);

    expect(verses).toHaveLength(36);
  });

  it('returns an empty list for a range that holds no verse', async () => {
    expect(await listVersesInRanges(database, [getSingleVerseRange(MATTHEW_17_21)])).toEqual([[]]);
  });
});
