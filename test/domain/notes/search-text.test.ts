import { buildSearchText, parseSearchTerms } from '../../../src/domain/notes/search-text';

it.each([
  ['case', 'Grace ALONE', 'grace alone'],
  ['precomposed accents', 'RENÉE’s Café', "renee's cafe"],
  ['combining accents', 'Cafe\u0301', 'cafe'],
  ['letters with no decomposition', 'Søren Straße', 'soren strasse'],
  ['Greek accents and the final sigma', 'ΛΌΓΟΣ λόγος', 'λογοσ λογοσ'],
  ['Hebrew vowel points', 'שָׁלוֹם', 'שלום'],
  ['curly quotes', '“Amen”', '"amen"'],
])('buildSearchText folds %s', (_description, text, expectedText) => {
  expect(buildSearchText(text)).toBe(expectedText);
});

it.each([
  ['  Grace   Fé ', ['grace', 'fe']],
  ['love LOVE', ['love']],
  ['100% a_b "x"', ['100%', 'a_b', '"x"']],
  ['   ', []],
])('parseSearchTerms splits %j', (query, expectedTerms) => {
  expect(parseSearchTerms(query)).toEqual(expectedTerms);
});
