import { corruptRootPage } from '../support/database-corruption';
import { createUserDatabasePath, openInstrumentedDatabase } from '../support/test-database';

async function createItemsDatabase() {
  const { database, driver } = openInstrumentedDatabase();
  await database.executeScript('CREATE TABLE items (name TEXT)');
  return { database, driver };
}

function insertItem(executor, name) {
  return executor.executeStatement('INSERT INTO items VALUES (?)', [name]);
}

async function listItemNames(database) {
  const rows = await database.selectRows('SELECT name FROM items');
  return rows.map((row) => row.name);
}

async function insertItemAndThrow(transaction) {
  await insertItem(transaction, 'inside');
  throw new Error('callback failed');
}

it('commits the statements of a transaction', async () => {
  const { database } = await createItemsDatabase();

  await database.runInTransaction((transaction) => insertItem(transaction, 'inside'));

  expect(await listItemNames(database)).toEqual(['inside']);
});

it('rolls back when the callback throws', async () => {
  const { database } = await createItemsDatabase();

  await expect(database.runInTransaction(insertItemAndThrow)).rejects.toThrow('callback failed');

  expect(await listItemNames(database)).toEqual([]);
});

it('rolls back when COMMIT fails', async () => {
  const { database, driver } = await createItemsDatabase();
  driver.shouldFail = (sql) => sql === 'COMMIT';

  await Promise.allSettled([database.runInTransaction((transaction) => insertItem(transaction, 'inside'))]);

  expect(await listItemNames(database)).toEqual([]);
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const { database } = await createItemsDatabase();

  await Promise.allSettled([database.runInTransaction(insertItemAndThrow), insertItem(database, 'outside')]);

  expect(await listItemNames(database)).toEqual(['outside']);
});

it('reports SQLITE_FULL after SQLite has rolled back by itself', async () => {
  const { database } = await createItemsDatabase();
  await database.executeScript('PRAGMA main.max_page_count = 3');

  const result = database.runInTransaction((transaction) => insertItem(transaction, 'x'.repeat(100_000)));

  await expect(result).rejects.toMatchObject({ code: 'SQLITE_FULL' });
});

describe('a corruption listener', () => {
  it.each(['items_content', 'items_config', 'items_data'])(
    'is called when the FTS5 table %s is corrupt',
    async (table) => {
      const databasePath = createUserDatabasePath();
      const { database: intactDatabase } = openInstrumentedDatabase(databasePath);
      await intactDatabase.executeScript(
        "CREATE VIRTUAL TABLE items USING fts5(name); INSERT INTO items VALUES ('lamp')",
      );
      corruptRootPage(databasePath, table);
      const { database } = openInstrumentedDatabase(databasePath);
      const listener = jest.fn();
      database.addCorruptionListener(listener);

      await Promise.allSettled([database.selectRows("SELECT name FROM items WHERE items MATCH 'lamp'")]);

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  it('is not called for another error', async () => {
    const { database } = await createItemsDatabase();
    const listener = jest.fn();
    database.addCorruptionListener(listener);

    await Promise.allSettled([database.selectRows('SELECT * FROM missing_table')]);

    expect(listener).not.toHaveBeenCalled();
  });
});
