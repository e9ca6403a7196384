import { startDatabaseProxy } from './support/database-proxy';
import { spawnServerProcess, startServerProcess, type ServerProcess } from './support/server-process';
import { createTemporaryDatabase, type TemporaryDatabase } from './support/temporary-database';

const VERSE_COUNTS_SQL = 'SELECT translation_id, count(*)::int AS verse_count FROM verses GROUP BY 1 ORDER BY 1';
const COMPLETE_VERSE_COUNTS = [
  { translation_id: 'kjv', verse_count: 31_102 },
  { translation_id: 'web', verse_count: 31_098 },
];

let database: TemporaryDatabase;
let servers: ServerProcess[] = [];

beforeEach(async () => {
  servers = [];
  database = await createTemporaryDatabase();
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database?.drop();
});

async function startServer(): Promise<ServerProcess> {
  const server = await startServerProcess(database.url);
  servers.push(server);
  return server;
}

it.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL must be set to a PostgreSQL URL'],
  [{ DATABASE_URL: '' }, 'DATABASE_URL must be set to a PostgreSQL URL'],
  [{ PORT: 'http' }, 'PORT must be an integer between 0 and 65535, received "http"'],
])('exits with a message that names the variable for %p', async (environment, expectedMessage) => {
  const server = spawnServerProcess({ DATABASE_URL: database.url, ...environment });

  expect(await server.waitForExit()).toBe(1);
  expect(server.getOutput()).toContain(expectedMessage);
});

it('exits when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  proxy.dropConnections();

  const server = spawnServerProcess({ DATABASE_URL: proxy.url });
  const exitCode = await server.waitForExit();
  await proxy.close();

  expect(exitCode).toBe(1);
  expect(server.getOutput()).toContain('Cannot connect to PostgreSQL at DATABASE_URL');
});

it('imports each verse once when two instances start together on an empty database', async () => {
  await Promise.all([startServer(), startServer()]);

  expect(await database.executeQuery(VERSE_COUNTS_SQL)).toEqual(COMPLETE_VERSE_COUNTS);
});

it('imports only the missing translation on a later start', async () => {
  await startServer();
  await database.executeQuery("DELETE FROM translations WHERE id = 'web'");

  const server = await startServer();

  expect(server.getOutput()).toContain('"importedTranslationIds":["web"]');
  expect(await database.executeQuery(VERSE_COUNTS_SQL)).toEqual(COMPLETE_VERSE_COUNTS);
});

it('leaves no partial translation when an import fails', async () => {
  await startServer();
  await database.executeQuery("DELETE FROM translations WHERE id = 'web'");
  await database.executeQuery('ALTER TABLE verses ADD CHECK (book_id <> 66) NOT VALID');

  const exitCode = await spawnServerProcess({ DATABASE_URL: database.url }).waitForExit();

  expect(exitCode).toBe(1);
  expect(await database.executeQuery('SELECT id FROM translations')).toEqual([{ id: 'kjv' }]);
});
