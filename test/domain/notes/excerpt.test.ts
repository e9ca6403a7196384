import { buildExcerpt } from '../../../src/domain/notes/excerpt';

function listMatchedTexts(text: string, searchTerms: string[]) {
  const excerpt = buildExcerpt(text, searchTerms);
  return excerpt.matchRanges.map(({ start, end }) => excerpt.text.slice(start, end));
}

it('joins lines into one paragraph', () => {
  expect(buildExcerpt('\nFirst\n\nSecond ').text).toBe('First Second');
});

it('truncates a long text with an ellipsis', () => {
  expect(buildExcerpt('a'.repeat(300)).text).toBe(`${'a'.repeat(240)}…`);
});

it('does not split a surrogate pair', () => {
  expect(buildExcerpt(`${'a'.repeat(239)}🙏`).text).toBe(`${'a'.repeat(239)}…`);
});

it('starts at a word shortly before a late match', () => {
  const text = `${'before '.repeat(100)}grace${' after'.repeat(100)}`;

  expect(buildExcerpt(text, ['grace']).text).toMatch(/^…(before ){8}grace after/);
});

it('shows a short text whole when its match is at the end', () => {
  const text = `${'before '.repeat(20)}grace`;

  expect(buildExcerpt(text, ['grace']).text).toBe(text);
});

it.each([
  ['Love one another in love', ['love', 'one'], ['Love', 'one', 'love']],
  ['Große Straße, Café', ['cafe'], ['Café']],
  ['Cafe\u0301 au lait', ['cafe', 'lait'], ['Cafe\u0301', 'lait']],
  ['🙏 Amen 🙏', ['amen'], ['Amen']],
])('marks the original characters of each match in %j', (text, searchTerms, expectedTexts) => {
  expect(listMatchedTexts(text, searchTerms)).toEqual(expectedTexts);
});
