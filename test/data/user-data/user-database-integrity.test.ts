import BetterSqlite3 from 'better-sqlite3';

import { assertUserDatabaseIntegrity, IntegrityCheckError } from '../../../src/data/user-data/user-database-integrity';
import { USER_TABLES } from '../../../src/data/user-tables';
import { corruptRootPage } from '../../support/database-corruption';
import { openInstrumentedDatabase } from '../../support/test-database';
import { copyVersion1Database } from '../../support/user-storage';

it('accepts an intact database', async () => {
  const { database } = openInstrumentedDatabase(copyVersion1Database());

  await expect(assertUserDatabaseIntegrity(database)).resolves.toBeUndefined();
});

it.each([...USER_TABLES, 'notes_by_updated_at'])('rejects a corrupt page in %s', async (objectName) => {
  const databasePath = copyVersion1Database();
  corruptRootPage(databasePath, objectName);
  const { database } = openInstrumentedDatabase(databasePath);

  await expect(assertUserDatabaseIntegrity(database)).rejects.toThrow(IntegrityCheckError);
});

it('rejects an index whose entries differ from its table', async () => {
  const databasePath = copyVersion1Database();
  const script = `
    PRAGMA writable_schema = ON;
    UPDATE sqlite_schema SET sql = replace(sql, '(updated_at)', '(text)') WHERE name = 'notes_by_updated_at'`;
  new BetterSqlite3(databasePath).unsafeMode().exec(script).close();
  const { database } = openInstrumentedDatabase(databasePath);

  await expect(assertUserDatabaseIntegrity(database)).rejects.toThrow(/missing from index notes_by_updated_at/);
});

it('does not report a failure of the check as corruption', async () => {
  const { database, driver } = openInstrumentedDatabase(copyVersion1Database());
  driver.shouldFail = () => true;

  await expect(assertUserDatabaseIntegrity(database)).rejects.toMatchObject({
    name: 'Error',
    message: 'database or disk is full',
  });
});
