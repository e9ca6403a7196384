import { MIGRATIONS } from './migrations';
import type { Database } from '../../services/database';

export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number, maxSchemaVersion: number) {
    super(`user_version must be at most ${maxSchemaVersion}, received ${schemaVersion}`);
    this.name = 'UnsupportedSchemaVersionError';
  }
}

/**
 * Configures the connection and applies each pending migration in its own transaction.
 * A database from a newer release is rejected before any write.
 */
export async function prepareUserDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await database.selectRows<{ user_version: number }>('PRAGMA main.user_version');
  const schemaVersion = versionRow?.user_version ?? 0;
  if (schemaVersion > migrations.length) throw new UnsupportedSchemaVersionError(schemaVersion, migrations.length);

  // secure_delete overwrites deleted rows, so the file does not retain the text of a deleted note.
  await database.executeScript('PRAGMA main.secure_delete = ON');

  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    // With foreign keys on, a script that rebuilds `lessons` would delete every passage at its DROP TABLE.
    // The script cannot turn them off itself, because the pragma has no effect inside a transaction.
    await database.executeScript('PRAGMA foreign_keys = OFF');
    await database.runInTransaction(async (transaction) => {
      await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA main.user_version = ${index + 1}`);
    });
  }
  await database.executeScript('PRAGMA foreign_keys = ON');
}
