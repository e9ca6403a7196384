import { screen } from '@testing-library/react-native';

import { listReferences, SEARCH_FIELD_LABEL, searchFor, submitSearch } from './search-support';
import { listRecentSearches, upsertRecentSearch } from '../../../src/data/recent-searches/recent-search-store';
import type { NewRecentSearch } from '../../../src/domain/recent-search';
import { buildSearch, listRecentQueries } from '../../data/recent-searches/recent-search-support';
import { enterText, pressButton, pressByRole } from '../../support/interactions';
import { renderApp, restartApp } from '../../support/render-app';
import { createTestServices } from '../../support/test-services';

const FAITH_AND_HOPE = [buildSearch('faith', { createdAt: 1 }), buildSearch('hope', { createdAt: 2 })];

async function renderWithSearches(searches: NewRecentSearch[]) {
  const services = await createTestServices();
  for (const search of searches) await upsertRecentSearch(services.database, search);
  return renderApp({ services });
}

async function openResultAndReturn() {
  await pressButton(listReferences()[0]);
  await pressButton('Back');
}

it('lists a search with its filter and count after a restart', async () => {
  const services = await renderApp();
  await pressByRole('radio', 'NT');
  await searchFor('  Melchizedek ');

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Melchizedek, New Testament, 8 results' })).toBeOnTheScreen();
});

it('does not save a search that has only suggestions', async () => {
  const { database } = await renderApp();

  await searchFor('don’t worry about anything');

  expect(await listRecentQueries(database)).toEqual([]);
});

it('saves one entry for a query that is typed with pauses', async () => {
  const { database } = await renderApp();

  for (const text of ['fo', 'forg', 'forgive', 'forgive ', 'forgive us']) await searchFor(text);

  expect(await listRecentQueries(database)).toEqual(['forgive us']);
});

it.each([
  ['submitted', submitSearch],
  ['opened', openResultAndReturn],
  ['cleared', () => pressButton('Clear search')],
])('keeps an entry that was %s when a longer query follows', async (_description, confirmSearch) => {
  const { database } = await renderApp();
  await searchFor('love');
  await confirmSearch();

  await searchFor('love one another');

  expect(await listRecentQueries(database)).toEqual(['love one another', 'love']);
});

it('does not save the previous query with a filter that is selected during the debounce', async () => {
  const { database } = await renderApp();
  await searchFor('faith');
  await enterText(SEARCH_FIELD_LABEL, 'hope');

  await pressByRole('radio', 'NT');

  expect(await listRecentSearches(database)).toMatchObject([
    { query: 'hope', testament: 'NT' },
    { query: 'faith', testament: 'ALL' },
  ]);
});

it('restores the query and the filter on a press', async () => {
  await renderWithSearches([buildSearch('Melchizedek', { bookId: 19 })]);

  await pressButton('Melchizedek, Psalms, 1 result');

  expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue('Melchizedek');
  expect(listReferences()).toEqual(['Psalm 110:4']);
});

it.each([
  ['Remove faith', ['hope']],
  ['Clear recent searches', []],
])('deletes entries on "%s"', async (buttonName, expectedQueries) => {
  const { database } = await renderWithSearches(FAITH_AND_HOPE);

  await pressButton(buttonName);

  expect(await listRecentQueries(database)).toEqual(expectedQueries);
});

it.each(['Remove faith', 'Clear recent searches'])('reverses "%s" on Undo', async (buttonName) => {
  const { database } = await renderWithSearches(FAITH_AND_HOPE);
  await pressButton(buttonName);

  await pressButton('Undo');

  expect(await listRecentQueries(database)).toEqual(['hope', 'faith']);
});

it('reports a failed save and keeps the results', async () => {
  const { driver } = await renderApp();
  driver.shouldFail = (sql) => sql.includes('INSERT INTO recent_searches');

  await searchFor('Jesus wept');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t add this to your recent searches/);
  expect(listReferences()[0]).toBe('John 11:35');
});
