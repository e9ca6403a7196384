import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { zipObject } from 'es-toolkit/array/zipObject';
import { once } from 'es-toolkit/function/once';

import { listStorageKeys } from './local-storage';
import type { SqliteDriver, SqlValue } from '../../src/services/database';
import { createStatementCache, type PreparedStatement } from '../../src/services/statement-cache';

/** Defined by the script tag in public/index.html. */
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

/** sqlite-wasm stores each page of the user database in localStorage under this prefix. */
const PAGE_KEY_PREFIX = 'kvvfs-local-';
const ARCHIVE_KEY_PREFIX = 'archived-';

/** A second call of `sqlite3InitModule` fails, and the app opens a new connection each time that it restarts. */
const loadSqlite = once(() => sqlite3InitModule());

async function fetchBibleBytes(): Promise<Uint8Array> {
  const response = await fetch('/generated/bible.db');
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function openBrowserDriver(): Promise<SqliteDriver> {
  const [sqlite3, bibleBytes] = await Promise.all([loadSqlite(), fetchBibleBytes()]);
  const connection = new sqlite3.oo1.JsStorageDb('local');
  connection.exec("ATTACH ':memory:' AS bible");
  const { length: byteCount } = bibleBytes;
  const bytesPointer = sqlite3.wasm.allocFromTypedArray(bibleBytes);
  const flags = sqlite3.capi.SQLITE_DESERIALIZE_FREEONCLOSE | sqlite3.capi.SQLITE_DESERIALIZE_READONLY;
  connection.checkRc(sqlite3.capi.sqlite3_deserialize(connection, 'bible', bytesPointer, byteCount, byteCount, flags));

  const statementCache = createStatementCache(async (sql) => prepareStatement(connection, sql));
  return {
    selectRows: statementCache.selectRows,
    async executeStatement(sql, parameters) {
      connection.exec(sql, { bind: convertParameters(parameters) });
      return { changedRowCount: connection.changes() };
    },
    async executeScript(sql) {
      connection.exec(sql);
    },
    async closeConnection() {
      await statementCache.finalizeStatements();
      connection.close();
    },
  };
}

function prepareStatement(connection: Database, sql: string): PreparedStatement {
  const statement = connection.prepare(sql);
  const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
  return {
    async selectRows(parameters) {
      statement.reset(true);
      if (parameters.length > 0) statement.bind([...parameters]);
      const valueLists: unknown[][] = [];
      while (statement.step()) valueLists.push(statement.get([]));
      return valueLists.map((values) => zipObject(columnNames, values));
    },
    async finalize() {
      statement.finalize();
    },
  };
}

/** sqlite-wasm rejects an empty list for a statement that has no parameters. */
function convertParameters(parameters: readonly SqlValue[] = []): SqlValue[] | undefined {
  return parameters.length === 0 ? undefined : [...parameters];
}

export async function archiveUserDatabase(): Promise<void> {
  const archiveTime = Date.now();
  for (const key of listStorageKeys(PAGE_KEY_PREFIX)) {
    localStorage.setItem(`${ARCHIVE_KEY_PREFIX}${archiveTime}-${key}`, localStorage.getItem(key) ?? '');
    localStorage.removeItem(key);
  }
}

export async function deleteArchivedUserDatabases(): Promise<void> {
  for (const key of listStorageKeys(ARCHIVE_KEY_PREFIX)) localStorage.removeItem(key);
}
