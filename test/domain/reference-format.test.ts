import { formatRangeReference, formatSelectionReference } from '../../src/domain/reference-format';

it.each([
  [43_003_016, 43_003_016, 'John 3:16'],
  [49_004_031, 49_004_032, 'Ephesians 4:31–32'],
  [43_003_016, 43_004_002, 'John 3:16–4:2'],
  [19_023_001, 19_023_999, 'Psalm 23'],
  [19_023_001, 19_024_999, 'Psalms 23–24'],
])('formats the range from %i to %i as %s', (startVerseId, endVerseId, expected) => {
  expect(formatRangeReference({ startVerseId, endVerseId })).toBe(expected);
});

it.each([
  [[43_003_016], 'John 3:16'],
  [[43_003_017, 43_003_016], 'John 3:16–17'],
  [[43_003_014, 43_003_016, 43_003_017, 43_003_020], 'John 3:14, 16–17, 20'],
])('formats the selection %j as %s', (verseIds, expected) => {
  expect(formatSelectionReference(verseIds)).toBe(expected);
});
