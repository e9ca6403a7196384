import {
  countMatches,
  database,
  driver,
  listHighlightedTexts,
  listRankedIds,
  listSuggestedIds,
  searchMatches,
  searchSuggestions,
} from './search-support';
import { findSuggestions } from '../../../src/data/search/suggestion-store';

async function listFirstFiveIds(query: string) {
  return [...(await listRankedIds(query)), ...(await listSuggestedIds(query))].slice(0, 5);
}

describe('suggested verses', () => {
  it.each([
    ['the Lord is my shepherd', 19_023_001],
    ['charity suffereth long', 46_013_004],
    ['Calvary', 42_023_033],
  ])('finds the KJV wording %s', async (query, verseId) => {
    expect(await listFirstFiveIds(query)).toContain(verseId);
  });

  it.each([
    ['love is patient', 46_013_004],
    ['the truth will set you free', 43_008_032],
    ['trust in the Lord with all your heart', 20_003_005],
    ['this is the day the Lord has made', 19_118_024],
    ['wings like eagles', 23_040_031],
    ['money is the root of all evil', 54_006_010],
    ['don’t worry about anything', 50_004_006],
  ])('finds the modern wording %s', async (query, verseId) => {
    expect(await listFirstFiveIds(query)).toContain(verseId);
  });

  it.each([
    ['Gethsemene', 40_026_036],
    ['still smal voice', 11_019_012],
    ['good shepard', 43_010_011],
    ['the Lord is my sheph', 19_023_001],
  ])('finds the verse despite the typo in %s', async (query, verseId) => {
    expect(await listFirstFiveIds(query)).toContain(verseId);
  });

  it.each([
    ['love joy peace meekness', [48_005_022, 48_005_023]],
    ['shepherd green pastures', [19_023_001, 19_023_002]],
  ])('finds both verses that %s spans', async (query, verseIds) => {
    expect(await listFirstFiveIds(query)).toEqual(expect.arrayContaining(verseIds));
  });

  it('highlights the ASV word that stands for a typed word', async () => {
    const { verses } = await searchSuggestions('don’t worry about anything', { bookId: 50 });

    expect(listHighlightedTexts(verses[0]!)).toContain('anxious');
  });

  it('does not repeat a match', async () => {
    expect(await listSuggestedIds('wages of sin')).not.toContain(45_006_023);
  });

  it.each(['Gethsemene', 'Calvary'])('respects the filter for %s', async (query) => {
    const verseIds = await listSuggestedIds(query, { bookId: 41 });

    expect(verseIds.map((verseId) => Math.floor(verseId / 1_000_000))).toEqual([41]);
  });

  it('respects an excluded word', async () => {
    expect(await listSuggestedIds('the Lord is my shepherd -want')).not.toContain(19_023_001);
  });

  it('suggests no similar verses beside ten or more matches', async () => {
    expect(await listSuggestedIds('hell')).toEqual([]);
  });

  it.each([
    'asdfgh jkl',
    'xyzzy plugh',
    'lorem ipsum dolor',
    'purple monkey dishwasher',
    'pizza delivery tonight',
    '...',
    'a',
    'John 3:16',
  ])('offers nothing for %s', async (query) => {
    expect(await searchSuggestions(query)).toEqual({ verses: [], correctedQuery: null, wordAlternatives: [] });
  });
});

describe('well-known verses beside many matches', () => {
  it.each([
    ['the fear of the Lord', 20_001_007],
    ['do not judge', 40_007_001],
    ['I am who I am', 2_003_014],
  ])('suggests the verse that %s quotes from the KJV or WEB', async (query, verseId) => {
    expect(await listSuggestedIds(query)).toContain(verseId);
  });

  it('respects the filter', async () => {
    expect(await listSuggestedIds('I am who I am', { testament: 'NT' })).toEqual([]);
  });

  it('suggests no other wording for an exact phrase', async () => {
    expect(await listSuggestedIds('"come unto me"')).toEqual([]);
  });

  it('runs no statement for a query of two words', async () => {
    const matches = await searchMatches('God love');
    const initialCount = driver.statements.length;

    await findSuggestions(database, matches);

    expect(driver.statements).toHaveLength(initialCount);
  });
});

describe('psalm titles', () => {
  it.each([
    ['Maschil', 19_032_001],
    ['maskil', 19_032_001],
    ['songs of ascent', 19_120_001],
    ['when he fled from Absalom', 19_003_001],
    ['Nathan Bathsheba', 19_051_001],
  ])('suggests first the psalm whose title has %s', async (query, verseId) => {
    expect((await listSuggestedIds(query))[0]).toBe(verseId);
  });

  it('shows the labelled title in place of the verse', async () => {
    const { verses } = await searchSuggestions('when he fled from Absalom');

    expect(verses[0]?.snippet.text).toBe('Title: A Psalm of David, when he fled from Absalom his son.');
  });

  it('highlights the words in the title', async () => {
    const { verses } = await searchSuggestions('Song of Ascents');

    expect(listHighlightedTexts(verses[0]!)).toEqual(['Song', 'Ascents']);
  });

  it('does not count a title as a match', async () => {
    expect(await countMatches('Maschil')).toBe(0);
  });

  it('respects the filter', async () => {
    expect(await listSuggestedIds('Maschil', { testament: 'NT' })).toEqual([]);
  });
});

describe('a query that names a passage', () => {
  it('suggests the verses of a cited chapter that have the other words', async () => {
    expect(await listSuggestedIds('love Romans 8')).toEqual([45_008_028, 45_008_035, 45_008_037, 45_008_039]);
  });

  it('applies the filter to a cited passage', async () => {
    expect(await listSuggestedIds('love Romans 8', { testament: 'OT' })).toEqual([]);
  });

  it('does not repeat a cited verse', async () => {
    expect(await listSuggestedIds('For God so loved the world (John 3:16)')).toEqual([]);
  });

  it('suggests no verse outside a named passage', async () => {
    expect(await listSuggestedIds('golden rule')).toEqual([]);
  });

  it('offers only the correction of a misspelled book name', async () => {
    expect(await searchSuggestions('Ephesans 2:8')).toEqual({
      verses: [],
      correctedQuery: 'Ephesians 2:8',
      wordAlternatives: [],
    });
  });
});

describe('did you mean', () => {
  it.each([
    ['Gethsemene', 'Gethsemane'],
    ['Nebucadnezar', 'Nebuchadnezzar'],
    ['filistines', 'philistines'],
    ['teh good sheperd', 'the good shepherd'],
    ['Genisis', 'Genesis'],
    ['beattitudes', 'beatitudes'],
    ['Jesuswept', 'Jesus wept'],
    ['"still smal voice" -wind', '"still small voice" -wind'],
  ])('corrects %s', async (query, expectedQuery) => {
    expect((await searchSuggestions(query)).correctedQuery).toBe(expectedQuery);
  });

  it('leaves an English word that no translation uses', async () => {
    expect((await searchSuggestions('a cord of three strands')).correctedQuery).toBeNull();
  });

  it('leaves the name of a theme', async () => {
    expect((await searchSuggestions('Christmas joy')).correctedQuery).toBeNull();
  });

  it('leaves a half-typed word that has matches', async () => {
    expect((await searchSuggestions('new Jerus')).correctedQuery).toBeNull();
  });
});

describe('the ASV’s words', () => {
  it('offers them even when the typed word has matches', async () => {
    expect((await searchSuggestions('hell')).wordAlternatives).toEqual([
      {
        typedWord: 'hell',
        replacements: [
          { word: 'Sheol', query: 'Sheol' },
          { word: 'Hades', query: 'Hades' },
        ],
      },
    ]);
  });

  it('offers the intended word for a listed misspelling that has matches', async () => {
    expect((await searchSuggestions('Issac')).wordAlternatives).toEqual([
      { typedWord: 'issac', replacements: [{ word: 'Isaac', query: 'Isaac' }] },
    ]);
  });

  it('replaces only the modern word of the query', async () => {
    expect((await searchSuggestions('worrying life')).wordAlternatives).toEqual([
      { typedWord: 'worrying', replacements: [{ word: 'anxious', query: 'anxious life' }] },
    ]);
  });
});
