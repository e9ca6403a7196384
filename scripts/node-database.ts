import { existsSync } from 'node:fs';

import BetterSqlite3 from 'better-sqlite3';

import { BIBLE_DATABASE_PATH } from './paths';
import { prepareUserDatabase } from '../src/data/migrations/prepare-user-database';
import { createDatabase, type Database, type SqliteDriver } from '../src/services/database';
import { createStatementCache } from '../src/services/statement-cache';

/** Opens the user database with better-sqlite3 and attaches the built Bible file. */
export function openNodeDriver(userDatabasePath: string = ':memory:'): SqliteDriver {
  if (!existsSync(BIBLE_DATABASE_PATH)) {
    throw new Error(`${BIBLE_DATABASE_PATH} does not exist. Run "npm run build:database".`);
  }
  const connection = new BetterSqlite3(userDatabasePath);
  connection.prepare('ATTACH DATABASE ? AS bible').run(BIBLE_DATABASE_PATH);
  const statementCache = createStatementCache(async (sql) => {
    const statement = connection.prepare(sql);
    // better-sqlite3 finalizes a statement when it is garbage-collected or its connection closes.
    return { selectRows: async (parameters) => statement.all(parameters), finalize: async () => {} };
  });
  return {
    selectRows: statementCache.selectRows,
    async executeStatement(sql, parameters = []) {
      return { changedRowCount: connection.prepare(sql).run(parameters).changes };
    },
    async executeScript(sql) {
      connection.exec(sql);
    },
    async closeConnection() {
      connection.close();
    },
  };
}

/** Opens and migrates the app's database for scripts and tests. */
export async function openNodeDatabase(userDatabasePath?: string): Promise<Database> {
  const database = createDatabase(openNodeDriver(userDatabasePath));
  await prepareUserDatabase(database);
  return database;
}
