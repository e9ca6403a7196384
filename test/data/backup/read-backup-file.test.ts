import { restoreBackup } from '../../../src/data/backup/backup-store';
import { createBackupFile } from '../../../src/data/backup/export-files';
import { readBackupFile } from '../../../src/data/backup/read-backup-file';
import { readUserRecords } from '../../../src/data/backup/read-user-records';
import { createPickedFile } from '../../fakes/fake-file-service';
import { BACKUP_V1, BACKUP_V1_TEXT } from '../../fixtures';
import { createTestStorage } from '../../support/user-storage';

const BYTES_IN_50_MB = 52_428_800;

it('accepts a file of exactly 50 MB with any name and property order', async () => {
  const { format, ...otherProperties } = BACKUP_V1;
  const text = JSON.stringify({ ...otherProperties, format });
  const file = { ...createPickedFile('copy (2).txt', text), byteCount: BYTES_IN_50_MB };

  expect((await readBackupFile(file)).status).toBe('valid');
});

it('accepts an indented backup over 50 MB', async () => {
  const file = createPickedFile('backup.json', BACKUP_V1_TEXT.padEnd(BYTES_IN_50_MB + 1));

  expect((await readBackupFile(file)).status).toBe('valid');
});

it('rejects another file over 50 MB after reading only its first kilobyte', async () => {
  const file = { name: 'video.mp4', byteCount: BYTES_IN_50_MB + 1, readText: jest.fn(async () => 'ftypmp42') };

  expect(await readBackupFile(file)).toEqual({ status: 'oversized' });
  expect(file.readText.mock.calls).toEqual([[1_024]]);
});

it('restores an export that is over 50 MB', async () => {
  const [sourceStorage, targetStorage] = [await createTestStorage(), await createTestStorage()];
  const passage = {
    id: 'passage',
    startVerseId: 1_001_001,
    endVerseId: 1_001_001,
    comment: 'a'.repeat(BYTES_IN_50_MB),
  };
  await restoreBackup(sourceStorage, { ...BACKUP_V1, lessons: [{ ...BACKUP_V1.lessons[0], passages: [passage] }] });
  const { fileName, content } = await createBackupFile(sourceStorage, BACKUP_V1.exportedAt);

  const { backup } = await readBackupFile(createPickedFile(fileName, content));
  await restoreBackup(targetStorage, backup);

  const { lessons } = await readUserRecords(targetStorage.database);
  expect(lessons[0].passages[0].comment.length).toBe(BYTES_IN_50_MB);
});
