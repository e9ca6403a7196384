import { copyFileSync } from 'node:fs';

import { restoreBackup } from '../../src/data/backup/backup-store';
import { prepareUserDatabase } from '../../src/data/migrations/prepare-user-database';
import type { UserStorage } from '../../src/data/user-data/user-storage';
import type { SqlExecutor } from '../../src/services/database';
import { FakeKeyValueStore } from '../fakes/fake-key-value-store';
import type { InstrumentedDriver } from '../fakes/instrumented-driver';
import { BACKUP_V1, USER_DATABASE_V1_PATH } from '../fixtures';
import { createUserDatabasePath, openInstrumentedDatabase } from './test-database';

/** Returns the path of a copy of the version 1 user database. */
export function copyVersion1Database() {
  const userDatabasePath = createUserDatabasePath();
  copyFileSync(USER_DATABASE_V1_PATH, userDatabasePath);
  return userDatabasePath;
}

export async function createTestStorage(userDatabasePath?: string) {
  const { driver, database } = openInstrumentedDatabase(userDatabasePath);
  await prepareUserDatabase(database);
  return { userDatabasePath, driver, database, keyValueStore: new FakeKeyValueStore() };
}

/** Creates storage with rows in every user table, on a real file, and with drafts and non-default settings. */
export async function createPopulatedStorage() {
  const storage = await createTestStorage(copyVersion1Database());
  await restoreBackup(storage, BACKUP_V1);
  return storage;
}

/** Reads the table names from the schema, so the result includes a table that a later migration adds. */
export async function dumpUserTables(executor: SqlExecutor) {
  const tables = await executor.selectRows<{ name: string }>(
    "SELECT name FROM main.sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) rowsByTable[name] = await executor.selectRows(`SELECT * FROM ${name} ORDER BY 1, 2`);
  return rowsByTable;
}

export async function dumpUserStorage({ database, keyValueStore }: UserStorage) {
  const values = Object.fromEntries(keyValueStore.listKeys().map((key) => [key, keyValueStore.getString(key)]));
  return { tables: await dumpUserTables(database), values };
}

export async function countStatements(driver: InstrumentedDriver, operation: () => Promise<unknown>) {
  const initialCount = driver.statements.length;
  await operation();
  return driver.statements.length - initialCount;
}

/** Fails one future statement. A `statementIndex` of 0 is the next statement. */
export function injectFailure(driver: InstrumentedDriver, statementIndex: number) {
  const failingCount = driver.statements.length + statementIndex + 1;
  driver.shouldFail = () => driver.statements.length === failingCount;
}
