import { countFilteredMatches, getFilterName } from '../../src/domain/search-filter';

it.each([
  ['ALL', null, undefined],
  ['NT', null, 'New Testament'],
  ['OT', 43, 'John'],
] as const)('names the testament %s with the book %s', (testament, bookId, expectedName) => {
  expect(getFilterName({ testament, bookId })).toBe(expectedName);
});

it.each([
  ['ALL', null, 132],
  ['OT', null, 78],
  ['NT', null, 54],
  ['OT', 43, 2],
] as const)('counts the matches of the testament %s with the book %s', (testament, bookId, expectedCount) => {
  const bookCounts = new Array(66).fill(2);

  expect(countFilteredMatches(bookCounts, { testament, bookId })).toBe(expectedCount);
});
