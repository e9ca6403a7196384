import { countMembers, createVerseSet, filterRanking } from '../../../src/domain/search/verse-set';

const verseSet = createVerseSet(100, [0, 31, 32, 63, 64, 99]);

it.each([
  [0, 100, 6],
  [0, 32, 2],
  [31, 33, 2],
  [32, 64, 2],
  [33, 63, 0],
  [99, 100, 1],
])('counts the members from %i up to %i', (start, end, expectedCount) => {
  expect(countMembers(verseSet, start, end)).toBe(expectedCount);
});

it('filters a ranking in its own order, up to the limit', () => {
  expect(filterRanking(Uint16Array.of(99, 5, 31, 64, 0), verseSet, 3)).toEqual([99, 31, 64]);
});
