import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { updatePassageComment } from '../../../src/data/lessons/passage-store';
import { saveNote } from '../../../src/data/notes/note-store';
import { deleteAllUserRows } from '../../../src/data/user-data/user-data-store';
import { BACKUP_V1 } from '../../fixtures';
import { countStatements, createPopulatedStorage, dumpUserTables, injectFailure } from '../../support/user-storage';

it('empties every table in the schema', async () => {
  const { database } = await createPopulatedStorage();

  await deleteAllUserRows(database);

  expect(Object.values(await dumpUserTables(database)).flat()).toEqual([]);
});

it('keeps the Bible text', async () => {
  const { database } = await createPopulatedStorage();

  await deleteAllUserRows(database);

  expect(await database.selectRows('SELECT count(*) AS count FROM verses')).toEqual([{ count: 31_086 }]);
});

it('leaves no current or earlier text in the database file', async () => {
  const { database, userDatabasePath } = await createPopulatedStorage();
  const [lesson] = BACKUP_V1.lessons;
  // Rewriting texts of varied lengths splits pages, and allocates and frees overflow pages.
  await database.runInTransaction(async (transaction) => {
    for (let index = 0; index < 400; index++) {
      const text = 'confidential '.repeat(1 + ((index * 37) % 380));
      await saveNote(transaction, { verseId: 19_119_001 + (index % 176), text, savedAt: index });
      await updatePassageComment(transaction, lesson.id, { id: lesson.passages[index % 2].id, comment: text });
    }
  });
  expect(readFileSync(userDatabasePath).includes('confidential')).toBe(true);

  await deleteAllUserRows(database);

  expect(readFileSync(userDatabasePath).includes('confidential')).toBe(false);
});

it('leaves no journal file', async () => {
  const { database, userDatabasePath } = await createPopulatedStorage();

  await deleteAllUserRows(database);

  expect(readdirSync(path.dirname(userDatabasePath))).toEqual(['user.db']);
});

it('keeps every row after a failure at any statement', async () => {
  const reference = await createPopulatedStorage();
  const statementCount = await countStatements(reference.driver, () => deleteAllUserRows(reference.database));
  const { database, driver } = await createPopulatedStorage();
  const expectedTables = await dumpUserTables(database);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
    injectFailure(driver, statementIndex);
    await expect(deleteAllUserRows(database)).rejects.toThrow('disk is full');
    expect(await dumpUserTables(database)).toEqual(expectedTables);
  }
});

it('keeps every row after a failure in any table', async () => {
  const { database } = await createPopulatedStorage();
  const expectedTables = await dumpUserTables(database);

  for (const table of Object.keys(expectedTables)) {
    await database.executeScript(`
      DROP TRIGGER IF EXISTS injected_failure;
      CREATE TRIGGER injected_failure AFTER DELETE ON ${table} BEGIN SELECT RAISE(ABORT, 'injected failure'); END;`);
    await expect(deleteAllUserRows(database)).rejects.toMatchObject({ message: 'injected failure' });
    expect(await dumpUserTables(database)).toEqual(expectedTables);
  }
});
