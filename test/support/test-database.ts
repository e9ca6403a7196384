import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeDriver } from '../../scripts/node-database';
import { createDatabase } from '../../src/services/database';
import { InstrumentedDriver } from '../fakes/instrumented-driver';

const temporaryDirectories: string[] = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

/** Returns a path for `user.db` in a new directory, which is deleted after the test file. */
export function createUserDatabasePath() {
  const directory = mkdtempSync(path.join(tmpdir(), 'scripture-study-'));
  temporaryDirectories.push(directory);
  return path.join(directory, 'user.db');
}

/** Opens real SQLite without migrating it. `driver` records statements and injects failures. */
export function openInstrumentedDatabase(userDatabasePath?: string) {
  const driver = new InstrumentedDriver(openNodeDriver(userDatabasePath));
  return { driver, database: createDatabase(driver) };
}
