import { listPrefixes, parseQuery } from '../../../src/domain/search/query-parser';

it.each([
  ['faith OR hope', ['and', 'or']],
  ['faith or hope', ['and', 'and', 'and']],
  ['faith OR', ['and']],
  ['faith -hope', ['and', 'not']],
  ['faith - hope', ['and', 'and']],
  ['faith -"good hope"', ['and', 'not']],
])('assigns the operators of %s', (query, expectedOperators) => {
  expect(parseQuery(query).map(({ operator }) => operator)).toEqual(expectedOperators);
});

it('reads the words after an unpaired quote as plain words', () => {
  expect(parseQuery('"new Jerus').map(({ kind }) => kind)).toEqual(['word', 'word']);
});

it.each(['Moses’ brother’s', "Jesus' disciples' feet"])('does not read the apostrophes of %s as quotes', (query) => {
  expect(parseQuery(query).map(({ kind }) => kind)).not.toContain('phrase');
});

it.each([
  ['God lov', ['lov']],
  ['lov 🥰', ['lov']],
  ['lov* "of God"', ['lov']],
  ['God -lov', []],
  ['days 10', []],
])('finds the prefixes of %s', (query, expectedPrefixes) => {
  expect(listPrefixes(parseQuery(query))).toEqual(expectedPrefixes);
});
