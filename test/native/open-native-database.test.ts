import BetterSqlite3 from 'better-sqlite3';
import type { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';

import { readTestFile, resolveTestPath, writeTestFile } from './support/node-file-system';
import { closeConnections, getOpenConnectionCount } from './support/node-sqlite';
import { createTestAsset } from './support/test-asset';
import { openNativeDatabase } from '../../src/native/database/open-native-database';

jest.mock('expo-file-system', () => jest.requireActual('./support/node-file-system'));
jest.mock('expo-sqlite', () => jest.requireActual('./support/node-sqlite'));

const PAGE_BYTE_COUNT = 4_096;

afterEach(closeConnections);

function createBibleBytes(): Buffer {
  const connection = new BetterSqlite3(':memory:');
  connection.exec("CREATE TABLE verses (id, text); INSERT INTO verses VALUES (43011035, 'Jesus wept.')");
  connection.exec("CREATE TABLE books (name); INSERT INTO books VALUES ('John')");
  return connection.serialize();
}

function createBibleAsset(): Asset {
  return createTestAsset(createBibleBytes());
}

it('opens user.db on a new connection that does not finalize FTS5 statements', async () => {
  await openNativeDatabase(createBibleAsset());

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('user.db', {
    finalizeUnusedStatementsBeforeClosing: false,
    useNewConnection: true,
  });
});

it('attaches the Bible file as bible', async () => {
  const database = await openNativeDatabase(createBibleAsset());

  const rows = await database.selectRows('SELECT text FROM bible.verses WHERE id = ?', [43011035]);

  expect(rows).toEqual([{ text: 'Jesus wept.' }]);
});

it('reports the changed row count of a statement', async () => {
  const database = await openNativeDatabase(createBibleAsset());
  await database.executeScript('CREATE TABLE notes (text)');

  const result = await database.executeStatement('INSERT INTO notes VALUES (?), (?)', ['first', 'second']);

  expect(result).toEqual({ changedRowCount: 2 });
});

it('switches user.db from a write-ahead log to a rollback journal', async () => {
  writeTestFile('document/SQLite/user.db', '');
  new BetterSqlite3(resolveTestPath('document/SQLite/user.db')).exec('PRAGMA journal_mode = WAL').close();

  const database = await openNativeDatabase(createBibleAsset());

  expect(await database.selectRows('PRAGMA main.journal_mode')).toEqual([{ journal_mode: 'delete' }]);
});

it.each([
  ['empty', ''],
  ['truncated', createBibleBytes().subarray(0, -PAGE_BYTE_COUNT)],
  ['not a database', 'damaged content'],
])('opens without an error when the installed Bible file is %s', async (_description, damagedContent) => {
  const asset = createBibleAsset();
  writeTestFile(`document/SQLite/bible-${asset.hash}.db`, damagedContent);

  const database = await openNativeDatabase(asset);

  expect(await database.selectRows('SELECT text FROM verses')).toEqual([{ text: 'Jesus wept.' }]);
});

it('reinstalls the Bible file on the launch after a query reads a damaged page', async () => {
  const asset = createBibleAsset();
  const bytes = createBibleBytes();
  writeTestFile(`document/SQLite/bible-${asset.hash}.db`, bytes.fill(0, bytes.length - PAGE_BYTE_COUNT));
  const damagedDatabase = await openNativeDatabase(asset);
  await expect(damagedDatabase.selectRows('SELECT name FROM books')).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });

  const database = await openNativeDatabase(asset);

  expect(await database.selectRows('SELECT name FROM books')).toEqual([{ name: 'John' }]);
});

it('rejects an unreadable user.db without changing it', async () => {
  writeTestFile('document/SQLite/user.db', 'damaged content');

  await expect(openNativeDatabase(createBibleAsset())).rejects.toMatchObject({ message: 'file is not a database' });

  expect(readTestFile('document/SQLite/user.db')).toBe('damaged content');
});

it('closes the connection when user.db is unreadable', async () => {
  writeTestFile('document/SQLite/user.db', 'damaged content');

  await Promise.allSettled([openNativeDatabase(createBibleAsset())]);

  expect(getOpenConnectionCount()).toBe(0);
});

it('closes the connection on closeConnection', async () => {
  const database = await openNativeDatabase(createBibleAsset());

  await database.closeConnection();

  expect(getOpenConnectionCount()).toBe(0);
});

it('closes a connection that has cached statements', async () => {
  const database = await openNativeDatabase(createBibleAsset());
  await database.selectRows('SELECT 1');

  await database.closeConnection();

  expect(getOpenConnectionCount()).toBe(0);
});
