import { splitWords } from '../../../src/domain/search/normalizer';

function listForms(text: string) {
  return splitWords(text).map(({ form }) => form);
}

it('folds case, accents and ligatures', () => {
  expect(listForms('CÆSAR naïve ﬁre')).toEqual(['caesar', 'naive', 'fire']);
});

it('splits at punctuation, dashes and emoji', () => {
  expect(listForms('faith,hope—love🥰joy')).toEqual(['faith', 'hope', 'love', 'joy']);
});

it('keeps the parts and the possessive of a hyphenated word', () => {
  expect(splitWords('Beth-el’s')).toEqual([{ form: 'bethel', parts: ['beth', 'el'], isPossessive: true }]);
});

it.each([
  ['don’t', ['do', 'not']],
  ['dont', ['do', 'not']],
  ["won't", ['will', 'not']],
  ["I'm", ['i', 'am']],
  ["it's", ['it', 'is']],
  ["you'll", ['you', 'will']],
])('expands the contraction %s', (text, expectedForms) => {
  expect(listForms(text)).toEqual(expectedForms);
});

it.each([
  ['1', ['one']],
  ['21st', ['twenty', 'first']],
  ['144,000', ['hundred', 'forty', 'four', 'thousand']],
])('spells out %s', (text, expectedForms) => {
  expect(listForms(text)).toEqual(expectedForms);
});
