import { readFileSync, writeFileSync } from 'node:fs';

import { readUserRecords } from '../../../src/data/backup/read-user-records';
import { MIGRATIONS } from '../../../src/data/migrations/migrations';
import { prepareUserDatabase, UnsupportedSchemaVersionError } from '../../../src/data/migrations/prepare-user-database';
import { userRecordsSchema } from '../../../src/domain/backup/user-records';
import type { SqlExecutor } from '../../../src/services/database';
import { BACKUP_V1 } from '../../fixtures';
import { createUserDatabasePath, openInstrumentedDatabase } from '../../support/test-database';
import { copyVersion1Database, dumpUserTables, injectFailure } from '../../support/user-storage';

/** Changes the schema and the rows, as a future migration could. */
const SAMPLE_MIGRATION = `
ALTER TABLE notes ADD COLUMN title TEXT NOT NULL DEFAULT '';
UPDATE notes SET text = upper(text);
DROP TABLE favorites;
`;
const EXTENDED_MIGRATIONS = [...MIGRATIONS, SAMPLE_MIGRATION];

async function dumpSchema(executor: SqlExecutor) {
  return {
    version: await executor.selectRows('PRAGMA main.user_version'),
    objects: await executor.selectRows('SELECT name, sql FROM main.sqlite_schema ORDER BY name'),
  };
}

async function dumpDatabase(executor: SqlExecutor) {
  return { schema: await dumpSchema(executor), tables: await dumpUserTables(executor) };
}

/** Version 0 is a new file. Each later version holds the rows of the version 1 fixture. */
async function openDatabaseAtVersion(version: number) {
  const instrumented = openInstrumentedDatabase(version === 0 ? createUserDatabasePath() : copyVersion1Database());
  await prepareUserDatabase(instrumented.database, EXTENDED_MIGRATIONS.slice(0, version));
  return instrumented;
}

describe('the version 1 database', () => {
  it('migrates to the schema of a new database', async () => {
    const { database: newDatabase } = openInstrumentedDatabase();
    await prepareUserDatabase(newDatabase);

    const { database } = await openDatabaseAtVersion(MIGRATIONS.length);

    expect(await dumpSchema(database)).toEqual(await dumpSchema(newDatabase));
  });

  it('keeps every record', async () => {
    const { database } = await openDatabaseAtVersion(MIGRATIONS.length);

    expect(await readUserRecords(database)).toEqual(userRecordsSchema.parse(BACKUP_V1));
  });
});

describe.each([...EXTENDED_MIGRATIONS.entries()])('the migration from version %i', (version, script) => {
  const earlierMigrations = EXTENDED_MIGRATIONS.slice(0, version);
  const migrations = [...earlierMigrations, script];

  it('increments user_version', async () => {
    const { database } = await openDatabaseAtVersion(version);

    await prepareUserDatabase(database, migrations);

    expect(await database.selectRows('PRAGMA main.user_version')).toEqual([{ user_version: version + 1 }]);
  });

  it('rolls back after a failure at any driver call up to the commit', async () => {
    const reference = await openDatabaseAtVersion(version);
    const initialCallCount = reference.driver.statements.length;
    await prepareUserDatabase(reference.database, migrations);
    const commitIndex = reference.driver.statements.lastIndexOf('COMMIT') - initialCallCount;
    const { database, driver } = await openDatabaseAtVersion(version);
    const expectedDump = await dumpDatabase(database);

    for (let callIndex = 0; callIndex <= commitIndex; callIndex++) {
      injectFailure(driver, callIndex);
      await expect(prepareUserDatabase(database, migrations)).rejects.toThrow('disk is full');
      expect(await dumpDatabase(database)).toEqual(expectedDump);
    }
  });

  it('rolls back after a failure at any statement of its script', async () => {
    const { database } = await openDatabaseAtVersion(version);
    const expectedDump = await dumpDatabase(database);
    const statements = script.split(';\n');

    for (const statementIndex of statements.keys()) {
      const failingScript = [...statements.slice(0, statementIndex), 'DELETE FROM missing_table'].join(';\n');
      await expect(prepareUserDatabase(database, [...earlierMigrations, failingScript])).rejects.toMatchObject({
        message: 'no such table: missing_table',
      });
      expect(await dumpDatabase(database)).toEqual(expectedDump);
    }
  });

  it('succeeds on the attempt after a failure', async () => {
    const { database, driver } = await openDatabaseAtVersion(version);
    driver.shouldFail = (sql) => sql === 'COMMIT';
    await expect(prepareUserDatabase(database, migrations)).rejects.toThrow('disk is full');
    driver.shouldFail = () => false;

    await prepareUserDatabase(database, migrations);

    expect(await database.selectRows('PRAGMA main.user_version')).toEqual([{ user_version: version + 1 }]);
  });
});

it('keeps the passages when a migration rebuilds the lessons table', async () => {
  const { database } = await openDatabaseAtVersion(MIGRATIONS.length);
  const rebuildScript = `
    CREATE TABLE new_lessons (id TEXT PRIMARY KEY, title TEXT, created_at INTEGER, updated_at INTEGER);
    INSERT INTO new_lessons SELECT * FROM lessons;
    DROP TABLE lessons;
    ALTER TABLE new_lessons RENAME TO lessons;`;

  await prepareUserDatabase(database, [...MIGRATIONS, rebuildScript]);

  expect(await database.selectRows('SELECT id FROM lesson_passages')).toHaveLength(2);
});

it('rejects a database from a newer release without changing its bytes', async () => {
  const userDatabasePath = copyVersion1Database();
  const { database } = openInstrumentedDatabase(userDatabasePath);
  await prepareUserDatabase(database, EXTENDED_MIGRATIONS);
  const expectedBytes = readFileSync(userDatabasePath);

  await expect(prepareUserDatabase(database)).rejects.toThrow(UnsupportedSchemaVersionError);

  expect(readFileSync(userDatabasePath).equals(expectedBytes)).toBe(true);
});

it('rejects an unreadable database without changing its bytes', async () => {
  const userDatabasePath = createUserDatabasePath();
  const { database } = openInstrumentedDatabase(userDatabasePath);
  const expectedBytes = Buffer.from('not a database '.repeat(500));
  writeFileSync(userDatabasePath, expectedBytes);

  await expect(prepareUserDatabase(database)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });

  expect(readFileSync(userDatabasePath).equals(expectedBytes)).toBe(true);
});
