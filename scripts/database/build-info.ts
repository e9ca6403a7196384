import { existsSync } from 'node:fs';

import BetterSqlite3 from 'better-sqlite3';

/** Stores `inputHash` inside the database, so one rename replaces the content and its hash together. */
export function writeInputHash(connection: BetterSqlite3.Database, inputHash: string): void {
  connection.exec('CREATE TABLE build_info (input_hash TEXT NOT NULL)');
  connection.prepare('INSERT INTO build_info (input_hash) VALUES (?)').run(inputHash);
}

/** Returns null when `databasePath` is missing, corrupt, or has no stored hash. */
export function readInputHash(databasePath: string): string | null {
  if (!existsSync(databasePath)) return null;
  const connection = new BetterSqlite3(databasePath, { readonly: true });
  try {
    return connection.prepare<[], string>('SELECT input_hash FROM build_info').pluck().get() ?? null;
  } catch {
    // The caller rebuilds an unreadable file, whatever the cause.
    return null;
  } finally {
    connection.close();
  }
}
