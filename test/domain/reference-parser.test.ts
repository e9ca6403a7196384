import { formatReferenceProblem, parseReference, type ReferenceProblem } from '../../src/domain/reference-parser';

function parseRanges(text: string) {
  const reference = parseReference(text);
  return reference?.kind === 'passage' ? reference.ranges.map((range) => [range.startVerseId, range.endVerseId]) : null;
}

it.each([
  ['John 3:16', 43_003_016],
  ['jn 3 16', 43_003_016],
  ['(John 3.16)', 43_003_016],
  ['John 3:16 NIV', 43_003_016],
  ['1Tim6:11', 54_006_011],
  ['first john 4:8', 62_004_008],
  ['Jude 3', 65_001_003],
])('parses the verse %s', (text, verseId) => {
  expect(parseRanges(text)).toEqual([[verseId, verseId]]);
});

it.each([
  ['Eph 4:31–32', [49_004_031, 49_004_032]],
  ['John 3:16-4:2', [43_003_016, 43_004_002]],
])('parses the range %s', (text, expectedRange) => {
  expect(parseRanges(text)).toEqual([expectedRange]);
});

it.each([
  ['Psalm 23', [19_023_001, 19_023_999]],
  ['John 3:', [43_003_001, 43_003_999]],
  ['Matt 5-7', [40_005_001, 40_007_999]],
])('ends the whole chapters of %s at the maximum verse number', (text, expectedRange) => {
  expect(parseRanges(text)).toEqual([expectedRange]);
});

it('parses a list of passages', () => {
  expect(parseRanges('Matt 18:21-35; Gen 50:15-21')).toEqual([
    [40_018_021, 40_018_035],
    [1_050_015, 1_050_021],
  ]);
});

it('splits a range at the end of a book', () => {
  expect(parseRanges('Gen 50-Exod 2')).toEqual([
    [1_050_001, 1_050_999],
    [2_001_001, 2_002_999],
  ]);
});

it('shortens a range that ends past its chapter', () => {
  expect(parseRanges('John 3:35-99')).toEqual([[43_003_035, 43_003_036]]);
});

it.each(['job', 'mark', 'he is 40', '40 days', 'John 3 loved', 'Tobit 3', ''])('does not parse "%s"', (text) => {
  expect(parseReference(text)).toBeNull();
});

it('reports an omitted verse', () => {
  expect(parseReference('Acts 8:37')).toEqual({ kind: 'omittedVerse', verseId: 44_008_037 });
});

it('drops an omitted verse from a list', () => {
  expect(parseRanges('Acts 8:37, 39')).toEqual([[44_008_039, 44_008_039]]);
});

it.each([
  ['John 3:99', 'John 3 has 36 verses.'],
  ['John 3:0', 'John 3 has 36 verses.'],
  ['John 3:1000', 'John 3 has 36 verses.'],
  ['Jude 30', 'Jude has 25 verses.'],
  ['John 22', 'John has 21 chapters.'],
  ['Psalm 200', 'Psalms has 150 chapters.'],
  ['Jude 2:1', 'Jude has 1 chapter.'],
])('gives the real count for %s', (text, expectedMessage) => {
  expect(formatReferenceProblem(parseReference(text) as ReferenceProblem)).toBe(expectedMessage);
});
