import {
  collectFromAllRows,
  getResultCount,
  listHighlightedWords,
  listResultRows,
  searchFor,
} from '../screens/search/search-support';
import { renderApp } from '../support/render-app';

it('finds verses for "God love" on a fresh install in airplane mode', async () => {
  await renderApp();

  await searchFor('God love');

  expect(getResultCount()).toBeGreaterThan(50);
});

it('highlights both words in every result', async () => {
  await renderApp();
  await searchFor('God love');

  const highlights = await collectFromAllRows(() => listResultRows().map((row) => listHighlightedWords(row).join(' ')));

  expect(highlights.length).toBeGreaterThanOrEqual(getResultCount());
  expect(highlights.filter((words) => !/god/i.test(words) || !/lov/i.test(words))).toEqual([]);
});
