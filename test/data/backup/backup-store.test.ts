import { createBackup, restoreBackup } from '../../../src/data/backup/backup-store';
import { readDraft, writeDraft } from '../../../src/data/drafts/draft-store';
import { getNote, saveNote } from '../../../src/data/notes/note-store';
import { getReadingPosition, saveReadingPosition } from '../../../src/data/reading-position/reading-position-store';
import { readSettings, writeSettings } from '../../../src/data/settings/settings-store';
import { BACKUP_V1 } from '../../fixtures';
import {
  countStatements,
  createPopulatedStorage,
  createTestStorage,
  dumpUserStorage,
  dumpUserTables,
  injectFailure,
} from '../../support/user-storage';

const JOHN_3_16 = 43_003_016;

const LARGE_BACKUP = {
  ...BACKUP_V1,
  historyEntries: Array.from({ length: 5_000 }, (_, index) => ({ ...BACKUP_V1.historyEntries[0], id: `id${index}` })),
};

describe('createBackup', () => {
  it('holds the records, drafts, reading position and settings', async () => {
    const storage = await createPopulatedStorage();

    expect(await createBackup(storage, BACKUP_V1.exportedAt)).toEqual(BACKUP_V1);
  });

  it('holds every setting except reminderId', async () => {
    const storage = await createTestStorage();

    const { settings } = await createBackup(storage, 0);

    const omittedNames = Object.keys(readSettings(storage.keyValueStore)).filter((name) => !(name in settings));
    expect(omittedNames).toEqual(['reminderId']);
  });

  it('uses 11 statements for any number of records', async () => {
    const storage = await createTestStorage();
    await restoreBackup(storage, LARGE_BACKUP);

    expect(await countStatements(storage.driver, () => createBackup(storage, 0))).toBe(11);
  });

  it('reports progress after each table', async () => {
    const onProgress = jest.fn();

    await createBackup(await createTestStorage(), 0, onProgress);

    expect(onProgress).toHaveBeenCalledTimes(9);
    expect(onProgress).toHaveBeenLastCalledWith({ completedStepCount: 9, stepCount: 9 });
  });
});

describe('restoreBackup', () => {
  it('fills every table in the schema except the chapter cache', async () => {
    const storage = await createTestStorage();

    await restoreBackup(storage, await createBackup(await createPopulatedStorage(), 0));

    const tables = await dumpUserTables(storage.database);
    expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual(['cached_chapters']);
  });

  it('reproduces every column of the source database', async () => {
    const source = await createPopulatedStorage();
    const target = await createTestStorage();

    await restoreBackup(target, await createBackup(source, 0));

    const expectedTables = { ...(await dumpUserTables(source.database)), cached_chapters: [] };
    expect(await dumpUserTables(target.database)).toEqual(expectedTables);
  });

  it('derives search_text from the merged text', async () => {
    const storage = await createTestStorage();
    await saveNote(storage.database, { verseId: JOHN_3_16, text: 'CAFÉ', savedAt: 1 });
    const notes = [{ verseId: JOHN_3_16, text: 'José', createdAt: 2, updatedAt: 2 }];

    await restoreBackup(storage, { ...BACKUP_V1, notes });

    expect(await storage.database.selectRows('SELECT search_text FROM notes')).toEqual([
      { search_text: 'cafe\n\njose' },
    ]);
  });

  it('stores a merged note that exceeds the length limit', async () => {
    const storage = await createTestStorage();
    await saveNote(storage.database, { verseId: JOHN_3_16, text: 'a'.repeat(5_000), savedAt: 1 });
    const notes = [{ verseId: JOHN_3_16, text: 'b'.repeat(5_000), createdAt: 2, updatedAt: 2 }];

    await restoreBackup(storage, { ...BACKUP_V1, notes });

    expect((await getNote(storage.database, JOHN_3_16))?.text).toHaveLength(10_002);
  });

  it('counts only the records that it adds or changes', async () => {
    const storage = await createTestStorage();
    const [firstNote] = BACKUP_V1.notes;
    const [firstSearch] = BACKUP_V1.recentSearches;
    await restoreBackup(storage, { ...BACKUP_V1, notes: [firstNote], recentSearches: [firstSearch] });

    const { changeCounts } = await restoreBackup(storage, BACKUP_V1);

    expect(changeCounts).toEqual([
      { listName: 'notes', count: 1 },
      { listName: 'recentSearches', count: 1 },
    ]);
  });

  it('keeps both texts of a draft', async () => {
    const storage = await createTestStorage();
    writeDraft(storage.keyValueStore, 'journal-entry.2027-01-08', { text: 'Local draft', baseText: '' });

    await restoreBackup(storage, BACKUP_V1);

    expect(readDraft(storage.keyValueStore, 'journal-entry.2027-01-08')?.text).toBe(
      'An unfinished thought\n\nLocal draft',
    );
  });

  it('keeps an existing reading position', async () => {
    const storage = await createTestStorage();
    saveReadingPosition(storage.keyValueStore, JOHN_3_16);

    await restoreBackup(storage, BACKUP_V1);

    expect(getReadingPosition(storage.keyValueStore)).toBe(JOHN_3_16);
  });

  it('replaces the settings, except for reminderId', async () => {
    const storage = await createTestStorage();
    writeSettings(storage.keyValueStore, { fontSize: 14, reminderId: 'local-id' });

    await restoreBackup(storage, BACKUP_V1);

    expect(readSettings(storage.keyValueStore)).toEqual({ ...BACKUP_V1.settings, reminderId: 'local-id' });
  });

  it('uses 24 statements for 5,000 history entries and a few other records', async () => {
    const storage = await createTestStorage();

    expect(await countStatements(storage.driver, () => restoreBackup(storage, LARGE_BACKUP))).toBe(24);
  });

  it('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await restoreBackup(await createTestStorage(), LARGE_BACKUP, onProgress);

    expect(onProgress).toHaveBeenCalledTimes(12);
    expect(onProgress).toHaveBeenLastCalledWith({ completedStepCount: 12, stepCount: 12 });
  });

  it('changes neither store after a failure at any statement', async () => {
    async function createLocalStorage() {
      const localStorage = await createTestStorage();
      await saveNote(localStorage.database, { verseId: JOHN_3_16, text: 'Local note', savedAt: 1 });
      await localStorage.database.executeScript("INSERT INTO recent_searches VALUES ('id', 'joy', 'ALL', NULL, 9, 1)");
      return localStorage;
    }
    const reference = await createLocalStorage();
    const statementCount = await countStatements(reference.driver, () => restoreBackup(reference, BACKUP_V1));
    const storage = await createLocalStorage();
    const expectedDump = await dumpUserStorage(storage);

    for (let statementIndex = 0; statementIndex < statementCount; statementIndex++) {
      injectFailure(storage.driver, statementIndex);
      await expect(restoreBackup(storage, BACKUP_V1)).rejects.toThrow('disk is full');
      expect(await dumpUserStorage(storage)).toEqual(expectedDump);
    }
  });

  it('changes neither store when SQLite runs out of space', async () => {
    const storage = await createPopulatedStorage();
    const expectedDump = await dumpUserStorage(storage);
    await storage.database.executeScript('PRAGMA main.max_page_count = 100');

    await expect(restoreBackup(storage, LARGE_BACKUP)).rejects.toMatchObject({ code: 'SQLITE_FULL' });

    expect(await dumpUserStorage(storage)).toEqual(expectedDump);
  });

  it('returns a key-value failure, which follows the commit', async () => {
    const storage = await createTestStorage();
    storage.keyValueStore.writeError = new Error('ENOSPC');

    const result = await restoreBackup(storage, BACKUP_V1);

    expect(result.keyValueError).toEqual(new Error('ENOSPC'));
    expect(result.changeCounts).toContainEqual({ listName: 'notes', count: 2 });
  });
});
