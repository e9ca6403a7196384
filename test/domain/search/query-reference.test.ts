import { BOOKS } from '../../../src/domain/books';
import { formatRangeReference } from '../../../src/domain/reference-format';
import { PASSAGES_BY_NAME } from '../../../src/domain/search/passage-names';
import { findQueryReference } from '../../../src/domain/search/query-reference';

function formatPassages(query: string) {
  const reference = findQueryReference(query);
  return reference?.kind === 'passage' ? reference.ranges.map(formatRangeReference).join('; ') : null;
}

it.each([
  ['John 3;16', 'John 3:16'],
  ['Rom 8,28', 'Romans 8:28'],
  ['john316', 'John 3:16'],
  ['John 146', 'John 1:46; John 14:6'],
  ['Isaiah 401', 'Isaiah 40:1'],
  ['Psalm 119105', 'Psalm 119:105'],
])('restores the colon of %s', (query, expectedText) => {
  expect(formatPassages(query)).toBe(expectedText);
});

it.each([
  ['Ps 23;91', 'Psalm 23; Psalm 91'],
  ['John 3; 16', 'John 3; John 16'],
])('keeps the chapters of %s', (query, expectedText) => {
  expect(formatPassages(query)).toBe(expectedText);
});

it('reports a missing chapter that no colon explains', () => {
  expect(findQueryReference('Psalm 151')).toEqual({ kind: 'chapterOutOfRange', bookId: 19, chapterCount: 150 });
});

it.each([
  ['John three sixteen', 'John 3:16'],
  ['Romans eight twenty-eight', 'Romans 8:28'],
  ['First Corinthians chapter thirteen', '1 Corinthians 13'],
  ['Psalm one hundred and nineteen', 'Psalm 119'],
  ['Psalm one nineteen', 'Psalm 119'],
  ['Psalm one oh three', 'Psalm 103'],
  ['Psalm one three', 'Psalm 1:3'],
])('reads the dictated numbers of %s', (query, expectedText) => {
  expect(formatPassages(query)).toBe(expectedText);
});

it.each([
  ['the 23rd Psalm', 'Psalm 23'],
  ['the book of James 1', 'James 1'],
])('ignores the leading words of %s', (query, expectedText) => {
  expect(formatPassages(query)).toBe(expectedText);
});

it.each([
  ['Genesis', 'Genesis 1'],
  ['first john', '1 John 1'],
  ['2 Kings', '2 Kings 1'],
])('opens the first chapter for the book name %s', (query, expectedText) => {
  expect(formatPassages(query)).toBe(expectedText);
});

it('opens every numbered book by its name', () => {
  const numberedBooks = BOOKS.filter(({ name }) => /^\d/.test(name));

  expect(numberedBooks.filter(({ name }) => formatPassages(name) === null)).toEqual([]);
});

it.each([
  ['Jesus wept. John 11:35 (ASV)', 'John 11:35'],
  ['“God is love” — 1 John 4:8 NIV', '1 John 4:8'],
  ['Be still. Psalm 46:10 https://example.com/psa.46.10', 'Psalm 46:10'],
  ['Psalm 23:1-2 1 The LORD is my shepherd', 'Psalm 23:1–2'],
  ['love Romans 8', 'Romans 8'],
])('finds the citation in %s', (query, expectedText) => {
  expect(formatPassages(query)).toBe(expectedText);
});

it.each([
  ['the Lord’s Prayer', 'Matthew 6:9–13'],
  ['10 commandments', 'Exodus 20:1–17'],
  ['Revelation 7 churches', 'Revelation 2–3'],
  ['Parable of the Good Samaritan', 'Luke 10:25–37'],
])('finds the passage named %s', (query, expectedText) => {
  expect(formatPassages(query)).toBe(expectedText);
});

it('finds a passage for every listed name', () => {
  expect([...PASSAGES_BY_NAME.keys()].filter((name) => formatPassages(name) === null)).toEqual([]);
});

it.each([
  'job',
  'Numbers',
  '3 kings',
  'he is 40',
  'job 7 sons',
  'mark the one',
  'samaritan',
  'Jonah forty',
  'lost -sheep',
])('finds none in "%s"', (query) => {
  expect(findQueryReference(query)).toBeNull();
});
