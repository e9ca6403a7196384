import { buildSearch, listRecentQueries } from './recent-search-support';
import { openNodeDatabase } from '../../../scripts/node-database';
import {
  deleteRecentSearches,
  listRecentSearches,
  restoreRecentSearches,
  upsertRecentSearch,
} from '../../../src/data/recent-searches/recent-search-store';
import type { Database } from '../../../src/services/database';

let database: Database;

beforeEach(async () => {
  database = await openNodeDatabase();
});

afterEach(() => database.closeConnection());

async function insertNumberedSearches(count: number) {
  for (let number = 1; number <= count; number++) await upsertRecentSearch(database, buildSearch(`query ${number}`));
}

it('stores the query, the filters and the count', async () => {
  await upsertRecentSearch(database, buildSearch('“living water”', { bookId: 43, resultCount: 3 }));

  expect(await listRecentSearches(database)).toEqual([
    { id: expect.any(String), query: '“living water”', testament: 'ALL', bookId: 43, resultCount: 3, createdAt: 1_000 },
  ]);
});

it('stores SQL syntax as text', async () => {
  await upsertRecentSearch(database, buildSearch("'); DROP TABLE recent_searches; --"));

  expect(await listRecentQueries(database)).toEqual(["'); DROP TABLE recent_searches; --"]);
});

it('moves a repeated query to the top, ignoring case', async () => {
  await upsertRecentSearch(database, buildSearch('faith'));
  await upsertRecentSearch(database, buildSearch('hope'));

  await upsertRecentSearch(database, buildSearch('Faith'));

  expect(await listRecentQueries(database)).toEqual(['Faith', 'hope']);
});

it.each([{ testament: 'NT' }, { bookId: 43 }] as const)('keeps the same query with the filter %j', async (filter) => {
  await upsertRecentSearch(database, buildSearch('faith'));

  await upsertRecentSearch(database, buildSearch('faith', filter));

  expect(await listRecentQueries(database)).toEqual(['faith', 'faith']);
});

it('drops the oldest search beyond 20', async () => {
  await insertNumberedSearches(21);

  expect((await listRecentQueries(database)).slice(18)).toEqual(['query 3', 'query 2']);
});

it('deletes only the given searches', async () => {
  const { id } = await upsertRecentSearch(database, buildSearch('faith'));
  await upsertRecentSearch(database, buildSearch('hope'));

  await deleteRecentSearches(database, [id]);

  expect(await listRecentQueries(database)).toEqual(['hope']);
});

it('restores a search at its original index', async () => {
  await upsertRecentSearch(database, buildSearch('faith', { createdAt: 1 }));
  await upsertRecentSearch(database, buildSearch('love', { createdAt: 3 }));

  await restoreRecentSearches(database, [{ id: 'deleted', ...buildSearch('40', { createdAt: 2 }) }]);

  expect(await listRecentQueries(database)).toEqual(['love', '40', 'faith']);
});

it('keeps the newer entry when a restored search has been run again', async () => {
  await upsertRecentSearch(database, buildSearch('faith', { createdAt: 2 }));

  await restoreRecentSearches(database, [{ id: 'deleted', ...buildSearch('faith', { createdAt: 1 }) }]);

  expect(await listRecentSearches(database)).toMatchObject([{ createdAt: 2 }]);
});

it('keeps the limit of 20 on a restore', async () => {
  await insertNumberedSearches(20);

  await restoreRecentSearches(database, [{ id: 'deleted', ...buildSearch('faith') }]);

  expect(await listRecentSearches(database)).toHaveLength(20);
});
