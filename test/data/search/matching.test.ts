import { countMatches, driver, listAllMatchIds, listFirstPage, listHighlightedTexts } from './search-support';

describe('words', () => {
  it('requires every word', async () => {
    expect(await listAllMatchIds('Gethsemane disciples Jesus')).toEqual([40_026_036]);
  });

  it('counts every verse that has the word', async () => {
    expect(await countMatches('Jesus')).toBe(881);
  });

  it.each([
    ['JESUS   WEPT.', 43_011_035],
    ['faith,hope', 46_013_013],
    ['love 🥰', 62_004_008],
    ['Cæsar', 40_022_021],
  ])('ignores case, punctuation and ligatures in %s', async (query, verseId) => {
    expect(await listAllMatchIds(query)).toContain(verseId);
  });

  it.each([
    ['forgive', 49_004_032],
    ['forgive', 19_103_003],
    ['God love', 43_003_016],
    ['child suffer', 40_019_014],
    ['iron sharpens iron', 20_027_017],
    ['love your neighbor as yourself', 41_012_031],
    ['leaf healing', 66_022_002],
    ['shepherding Jehovah want', 19_023_001],
    ['come to me heavy laden', 40_011_028],
    ['casting anxiety on him', 60_005_007],
  ])('matches the other word forms of %s', async (query, verseId) => {
    expect(await listAllMatchIds(query)).toContain(verseId);
  });

  it.each([
    ['find seas floods', 19_024_002],
    ['see bruise heel', 1_003_015],
    ['even morning third', 1_001_013],
    ['torn sow reap', 19_126_005],
  ])('does not match a word that only looks like a form in %s', async (query, verseId) => {
    expect(await listAllMatchIds(query)).not.toContain(verseId);
  });

  it.each([
    ['savior', 42_002_011],
    ['neighbour', 41_012_031],
    ['baptised', 44_002_038],
    ['steadfast', 46_015_058],
    ['Judea', 40_002_001],
  ])('matches the other spelling of %s', async (query, verseId) => {
    expect(await listAllMatchIds(query)).toContain(verseId);
  });

  it.each([
    ["brother's keeper", 1_004_009],
    ['brother’s keeper', 1_004_009],
    ['brothers keeper', 1_004_009],
    ["Lord's supper", 46_011_020],
    ['can’t serve mammon', 40_006_024],
  ])('handles the apostrophe in %s', async (query, verseId) => {
    expect(await listAllMatchIds(query)).toContain(verseId);
  });

  it.each([
    ['self-control', 48_005_023],
    ['self control', 48_005_023],
    ['Bethel', 1_028_019],
    ['Beth-el', 1_028_019],
    ['Bethlehem', 33_005_002],
    ['Bethlehem', 40_002_001],
    ['Beth lehem', 40_002_001],
    ['forever', 19_023_006],
    ['tomorrow', 59_004_013],
    ['faith-hope', 46_013_013],
  ])('matches %s joined, hyphenated or apart', async (query, verseId) => {
    expect(await listAllMatchIds(query)).toContain(verseId);
  });

  it('does not join words that the ASV never writes as one compound', async () => {
    expect(await listAllMatchIds('create clean he art')).toEqual([]);
  });

  it.each([
    ['40 days', 1_007_004],
    ['144,000', 66_007_004],
    ['3rd day', 46_015_004],
  ])('spells out the numeral in %s', async (query, verseId) => {
    expect(await listAllMatchIds(query)).toContain(verseId);
  });

  it.each(['...', '""', '**', 'a', '', 'love '.repeat(2000)])('finds nothing for query %#', async (query) => {
    expect(await countMatches(query)).toBe(0);
  });
});

describe('prefixes', () => {
  it.each([
    ['salvati', 19_027_001],
    ['forgav', 49_004_032],
    ['bethleh', 33_005_002],
    ['dwell house forev', 19_023_006],
  ])('completes the last word of %s', async (query, verseId) => {
    expect(await listAllMatchIds(query)).toContain(verseId);
  });

  it('does not complete an earlier word', async () => {
    expect(await countMatches('salvati light')).toBe(0);
  });

  it('completes an earlier word that ends in an asterisk', async () => {
    expect(await listAllMatchIds('salvati* light')).toContain(19_027_001);
  });
});

describe('operators', () => {
  it.each(['"new Jerusalem"', '“new Jerusalem”', '‘new Jerusalem’'])(
    'matches only the exact phrase %s',
    async (query) => {
      expect(await listAllMatchIds(query)).toEqual([66_003_012, 66_021_002]);
    },
  );

  it('matches a phrase with repeated words', async () => {
    expect(await listAllMatchIds('"I am that I am"')).toEqual([2_003_014]);
  });

  it('does not match other word forms in a phrase', async () => {
    expect(await countMatches('"son of man"')).toBe(190);
  });

  it('matches a hyphenated name in a phrase', async () => {
    expect(await listAllMatchIds('"Bethlehem Ephrathah"')).toEqual([33_005_002]);
  });

  it('matches either side of OR', async () => {
    expect(await countMatches('Gethsemane OR Golgotha')).toBe(5);
  });

  it('binds OR tighter than the words around it', async () => {
    expect(await listAllMatchIds('skull Gethsemane OR Golgotha')).toEqual([40_027_033, 41_015_022, 43_019_017]);
  });

  it.each(['Gethsemane -Jesus', 'Gethsemane -"called Gethsemane"'])('drops the excluded verse of %s', async (query) => {
    expect(await listAllMatchIds(query)).toEqual([41_014_032]);
  });

  it('finds nothing when every word is excluded', async () => {
    expect(await countMatches('-love')).toBe(0);
  });

  it('treats NOT as a word', async () => {
    expect(await listAllMatchIds('NOT want')).toContain(19_023_001);
  });

  it('does not require the word AND', async () => {
    expect(await listAllMatchIds('Jesus AND wept')).toContain(43_011_035);
  });
});

describe('highlights', () => {
  it.each([
    ['tenderhearted forgive', ['tenderhearted', 'forgiving', 'forgave']],
    ['goodness follow forever', ['goodness', 'follow', 'for ever']],
    ['"still small voice"', ['still small voice']],
    ['Gethsem', ['Gethsemane']],
    ['Gethsemane -Jesus', ['Gethsemane']],
  ])('marks what %s matched', async (query, expectedTexts) => {
    const [firstVerse] = await listFirstPage(query);

    expect(listHighlightedTexts(firstVerse!)).toEqual(expectedTexts);
  });
});

it('loads the first page in three statements', async () => {
  await countMatches('first search');
  const initialCount = driver.statements.length;

  await listFirstPage('the love of God -"love of money" faith OR hope');

  expect(driver.statements.length - initialCount).toBe(3);
});
