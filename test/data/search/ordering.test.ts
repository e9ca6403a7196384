import { sum } from 'es-toolkit/math';

import {
  database,
  listAllMatchIds,
  listFirstPage,
  listHighlightedTexts,
  listRankedIds,
  searchMatches,
} from './search-support';
import { listMatchPage } from '../../../src/data/search/match-store';

describe('best match order', () => {
  it('puts whole words above completions', async () => {
    const page = await listFirstPage('sin');

    expect(page.filter(({ snippet }) => !/\bsin(s|ned|neth|ning)?\b/i.test(snippet.text))).toEqual([]);
  });

  it('puts the typed word order first', async () => {
    const verseIds = await listRankedIds('God is love');

    expect(verseIds.slice(0, 2)).toEqual([62_004_008, 62_004_016]);
  });

  it('puts the typed word form first', async () => {
    const page = await listFirstPage('wept');

    expect(page.filter((verse) => !listHighlightedTexts(verse).includes('wept'))).toEqual([]);
  });

  it('puts a well-known verse above a verse with the same words', async () => {
    const verseIds = await listRankedIds('fool said heart no God corrupt');

    expect(verseIds).toEqual([19_014_001, 19_053_001]);
  });

  it('keeps canonical order between verses of equal rank', async () => {
    const verseIds = await listRankedIds('"one golden spoon of ten shekels"');

    expect(verseIds.filter((verseId) => verseId >= 4_007_062)).toEqual([4_007_062, 4_007_068, 4_007_074, 4_007_080]);
  });

  it('shows both sides of OR at the top', async () => {
    const [firstVerse, secondVerse] = await listFirstPage('Gethsemane OR Golgotha');

    expect([firstVerse!, secondVerse!].flatMap(listHighlightedTexts)).toEqual(['Gethsemane', 'Golgotha']);
  });

  it('stops at 500 verses and keeps the true total', async () => {
    const { verseIds, totalCount } = await searchMatches('Jesus');

    expect({ listedCount: verseIds.length, totalCount }).toEqual({ listedCount: 500, totalCount: 881 });
  });
});

describe('Bible order', () => {
  it('lists matches canonically', async () => {
    expect(await listAllMatchIds('Golgotha')).toEqual([40_027_033, 41_015_022, 43_019_017]);
  });

  it('pages past 500 to the last match', async () => {
    const matches = await searchMatches('Jesus', { sortOrder: 'bibleOrder' });

    const lastPage = await listMatchPage(database, matches, 880);

    expect(lastPage.map(({ verseId }) => verseId)).toEqual([66_022_021]);
  });
});

describe('filters', () => {
  it.each([
    ['OT', [23_007_014, 23_008_008]],
    ['NT', [40_001_023]],
  ] as const)('keeps only the %s', async (testament, expectedIds) => {
    expect(await listAllMatchIds('Immanuel', { testament })).toEqual(expectedIds);
  });

  it('lets the book override the testament', async () => {
    expect(await listRankedIds('Immanuel', { testament: 'OT', bookId: 40 })).toEqual([40_001_023]);
  });

  it('keeps the first and the last verse of a book', async () => {
    const verseIds = await listAllMatchIds('the', { bookId: 39 });

    expect([verseIds[0], verseIds.at(-1)]).toEqual([39_001_001, 39_004_006]);
  });
});

describe('counts by book', () => {
  it('ignore the filter', async () => {
    const { bookCounts } = await searchMatches('Immanuel', { testament: 'NT' });

    expect([bookCounts[22], bookCounts[39], sum(bookCounts)]).toEqual([2, 1, 3]);
  });

  it('equal the total of a search in each book', async () => {
    const { bookCounts } = await searchMatches('and');

    const searches = await Promise.all(bookCounts.map((_count, index) => searchMatches('and', { bookId: index + 1 })));

    expect(searches.map(({ totalCount }) => totalCount)).toEqual(bookCounts);
  });
});
