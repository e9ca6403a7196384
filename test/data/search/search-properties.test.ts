import fc from 'fast-check';

import { database, listAllMatchIds, listRankedIds, searchMatches, searchSuggestions } from './search-support';
import { resolveReference } from '../../../src/data/references/reference-store';
import { findHighlightRanges } from '../../../src/domain/search/highlights';

const SEED = 1901;

const syntaxFragment = fc.constantFrom(
  ...['"', '“', '”', "'", '’', '-', '*', '^', '(', ')', '{', '}', ':', '+', ',', '.', '\\', '%', '_', ';', '\0', '\n'],
  ...[' ', ' ', ' ', ' OR ', ' AND ', ' NOT ', 'NEAR', 'asv:', 'text:', 'constructor', '__proto__', '\ud83d'],
  ...['the', 'love', 'God', 'a', 's', 'Beth-el', 'John ', 'Ps ', '3', '16', '0', '99999999999', '🥰', 'æ'],
);

const anyQuery = fc.oneof(
  fc.string({ unit: syntaxFragment, maxLength: 20, size: 'max' }),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ maxLength: 400, size: 'max' }),
);

const word = fc.constantFrom(
  'the',
  'of',
  'God',
  'love',
  'went',
  'sin',
  'forever',
  'thou',
  'king',
  'be',
  'wa',
  'Bethel',
);
const term = fc.oneof(
  word,
  word.map((text) => `-${text}`),
  word.map((text) => `OR ${text}`),
  word.map((text) => `"the ${text}"`),
);
const validQuery = fc.array(term, { minLength: 1, maxLength: 4 }).map((terms) => terms.join(' '));

it('searches any input without an error', async () => {
  await fc.assert(
    fc.asyncProperty(anyQuery, async (query) => {
      await expect(searchSuggestions(query)).resolves.toHaveProperty('verses');
    }),
    { seed: SEED, numRuns: 600 },
  );
});

it('resolves any input as a reference without an error', async () => {
  await fc.assert(
    fc.asyncProperty(anyQuery, async (query) => {
      await expect(resolveReference(database, query)).resolves.toBeDefined();
    }),
    { seed: SEED, numRuns: 600 },
  );
});

it.each([
  ['a repeated word', 'the '.repeat(75)],
  ['a repeated word in quotes', `"${'the '.repeat(74)}"`],
  ['prefixes joined by OR', 'a* OR '.repeat(49)],
  ['long numerals', '987654321 '.repeat(30)],
])('searches %s of the greatest allowed length', async (_description, query) => {
  await expect(searchSuggestions(query)).resolves.toHaveProperty('verses');
});

it('ranks each match once, up to 500', async () => {
  await fc.assert(
    fc.asyncProperty(validQuery, fc.option(fc.integer({ min: 1, max: 66 }), { freq: 2 }), async (query, bookId) => {
      const matchIds = new Set(await listAllMatchIds(query, { bookId }));

      const rankedIds = await listRankedIds(query, { bookId });

      const distinctMatchIds = new Set(rankedIds.filter((verseId) => matchIds.has(verseId)));
      const expectedCount = Math.min(matchIds.size, 500);
      expect([rankedIds.length, distinctMatchIds.size]).toEqual([expectedCount, expectedCount]);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('matches a word or a prefix in exactly the verses where it is highlighted', async () => {
  const verses = await database.selectRows<{ id: number; text: string }>('SELECT id, text FROM verses ORDER BY id');
  const typedWord = fc
    .constantFrom(...verses)
    .chain(({ text }) => fc.constantFrom(...(text.match(/[a-z]{2,}/gi) ?? [])))
    .chain((text) => fc.integer({ min: 2, max: 2 * text.length }).map((length) => text.slice(0, length)));

  await fc.assert(
    fc.asyncProperty(typedWord, async (query) => {
      const { verseIds, highlightTargets } = await searchMatches(query, { sortOrder: 'bibleOrder' });

      const highlightedIds = verses
        .filter(({ text }) => findHighlightRanges(text, highlightTargets).length > 0)
        .map(({ id }) => id);
      expect(verseIds.join()).toBe(highlightedIds.join());
    }),
    { seed: SEED, numRuns: 200, unbiased: true },
  );
});
