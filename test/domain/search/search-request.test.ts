import { getQueryStatus } from '../../../src/domain/search/search-request';

it.each([
  ['  ', 'empty'],
  ['a', 'tooShort'],
  ['"a"', 'tooShort'],
  ['🥰', 'tooShort'],
  ['ox', 'valid'],
  ['...', 'valid'],
])('classifies "%s" as %s', (query, expectedStatus) => {
  expect(getQueryStatus(query)).toBe(expectedStatus);
});

it.each([
  [300, 'valid'],
  [301, 'tooLong'],
])('classifies a query of %i characters as %s', (length, expectedStatus) => {
  expect(getQueryStatus('x'.repeat(length))).toBe(expectedStatus);
});
