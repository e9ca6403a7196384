import fc from 'fast-check';

import { backupArbitrary } from './support/backup-arbitrary';
import { createBackup, restoreBackup } from '../../../src/data/backup/backup-store';
import { createBackupFile } from '../../../src/data/backup/export-files';
import { deleteAllUserRows } from '../../../src/data/user-data/user-data-store';
import type { UserStorage } from '../../../src/data/user-data/user-storage';
import type { Backup } from '../../../src/domain/backup/backup';
import { parseBackup } from '../../../src/domain/backup/backup-file';
import { createTestStorage, dumpUserStorage } from '../../support/user-storage';

const PARAMETERS = { seed: 20_270_109, numRuns: 150 };

async function createDevice(backup: Backup) {
  const storage = await createTestStorage();
  await restoreBackup(storage, backup);
  return storage;
}

/** Exports the file and reads it back. */
async function exportBackup(storage: UserStorage) {
  const result = parseBackup((await createBackupFile(storage, 0)).content);
  if (result.status !== 'valid') throw new Error(`Expected a valid backup, received ${JSON.stringify(result)}`);
  return result.backup;
}

function getTextsByKey({ notes, journalEntries, drafts, lessons }: Backup) {
  return new Map([
    ...notes.map(({ verseId, text }) => [`note ${verseId}`, text] as const),
    ...journalEntries.map(({ date, text }) => [`entry ${date}`, text] as const),
    ...drafts.map(({ key, text }) => [`draft ${key}`, text] as const),
    ...lessons.flatMap(({ id, passages }) =>
      passages.map(({ startVerseId, comment }) => [`comment ${id} ${startVerseId}`, comment] as const),
    ),
  ]);
}

it('restores any data unchanged after an export and a deletion', async () => {
  const property = fc.asyncProperty(backupArbitrary, async (data) => {
    const device = await createDevice(data);
    const backup = await exportBackup(device);
    await deleteAllUserRows(device.database);
    device.keyValueStore.deleteAllKeys();

    await restoreBackup(device, backup);

    expect(await createBackup(device, data.exportedAt)).toEqual(data);
  });
  await fc.assert(property, PARAMETERS);
});

it('changes nothing when a backup is restored again', async () => {
  const property = fc.asyncProperty(backupArbitrary, backupArbitrary, async (localData, backup) => {
    const device = await createDevice(localData);
    await restoreBackup(device, backup);
    const expectedDump = await dumpUserStorage(device);

    const { changeCounts } = await restoreBackup(device, backup);

    expect(changeCounts).toEqual([]);
    expect(await dumpUserStorage(device)).toEqual(expectedDump);
  });
  await fc.assert(property, PARAMETERS);
});

it('keeps every line of text from both sides', async () => {
  const property = fc.asyncProperty(backupArbitrary, backupArbitrary, async (localData, backup) => {
    const device = await createDevice(localData);

    await restoreBackup(device, backup);

    const mergedTexts = getTextsByKey(await exportBackup(device));
    for (const [key, text] of [...getTextsByKey(localData), ...getTextsByKey(backup)]) {
      for (const line of text.split('\n')) expect(mergedTexts.get(key)).toContain(line.trim());
    }
  });
  await fc.assert(property, PARAMETERS);
});

it('stops changing after two devices have exchanged backups once', async () => {
  const property = fc.asyncProperty(backupArbitrary, backupArbitrary, async (firstData, secondData) => {
    const firstDevice = await createDevice(firstData);
    const secondDevice = await createDevice(secondData);
    await restoreBackup(secondDevice, await exportBackup(firstDevice));
    await restoreBackup(firstDevice, await exportBackup(secondDevice));

    const secondResult = await restoreBackup(secondDevice, await exportBackup(firstDevice));
    const firstResult = await restoreBackup(firstDevice, await exportBackup(secondDevice));

    expect([...secondResult.changeCounts, ...firstResult.changeCounts]).toEqual([]);
  });
  await fc.assert(property, PARAMETERS);
});

it('stops changing after two devices have each merged the earlier backup of the other', async () => {
  const property = fc.asyncProperty(backupArbitrary, backupArbitrary, async (firstData, secondData) => {
    const firstDevice = await createDevice(firstData);
    const secondDevice = await createDevice(secondData);
    await restoreBackup(firstDevice, secondData);
    await restoreBackup(secondDevice, firstData);

    const { changeCounts } = await restoreBackup(firstDevice, await exportBackup(secondDevice));

    expect(changeCounts).toEqual([]);
  });
  await fc.assert(property, PARAMETERS);
});
