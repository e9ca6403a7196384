import { buildSearch, listRecentQueries } from './recent-search-support';
import { openNodeDatabase } from '../../../scripts/node-database';
import {
  createRecentSearchRecorder,
  type RecentSearchRecorder,
} from '../../../src/data/recent-searches/recent-search-recorder';
import type { Database } from '../../../src/services/database';

let database: Database;
let recorder: RecentSearchRecorder;

beforeEach(async () => {
  database = await openNodeDatabase();
  recorder = createRecentSearchRecorder(database);
});

afterEach(() => database.closeConnection());

function recordQueries(...queries: string[]) {
  return Promise.all(queries.map((query) => recorder.recordSearch(buildSearch(query))));
}

it('keeps one entry for a query that is typed with pauses', async () => {
  await recordQueries('fo', 'forg', 'forgive');

  expect(await listRecentQueries(database)).toEqual(['forgive']);
});

it('replaces only the newest entry', async () => {
  await recordQueries('love', 'hope', 'love one another');

  expect(await listRecentQueries(database)).toEqual(['love one another', 'hope', 'love']);
});

it('keeps a confirmed entry', async () => {
  await recordQueries('love');
  recorder.confirmNewestSearch();

  await recordQueries('love one another');

  expect(await listRecentQueries(database)).toEqual(['love one another', 'love']);
});

it('keeps an entry that was submitted after it was recorded', async () => {
  await recordQueries('love');
  recorder.markQuerySubmitted('love');

  await recordQueries('love one another');

  expect(await listRecentQueries(database)).toEqual(['love one another', 'love']);
});

it('keeps an entry that was submitted before it was recorded', async () => {
  recorder.markQuerySubmitted('love');

  await recordQueries('love', 'love one another');

  expect(await listRecentQueries(database)).toEqual(['love one another', 'love']);
});

it('replaces a partial query with the submitted one', async () => {
  await recordQueries('forg');
  recorder.markQuerySubmitted('forgive');

  await recordQueries('forgive');

  expect(await listRecentQueries(database)).toEqual(['forgive']);
});

it('keeps an earlier entry when typing pauses on its query', async () => {
  await recordQueries('love');
  recorder.confirmNewestSearch();

  await recordQueries('lo', 'love', 'love one another');

  expect(await listRecentQueries(database)).toEqual(['love one another', 'love']);
});
