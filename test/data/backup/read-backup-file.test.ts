import { readBackupFile } from '../../../src/data/backup/read-backup-file';
import { BACKUP_V1_TEXT } from '../../fixtures';

it('accepts a file of exactly 50 MB with any name', async () => {
  const file = { name: 'copy (2).txt', byteCount: 52_428_800, readText: async () => BACKUP_V1_TEXT };

  expect((await readBackupFile(file)).status).toBe('valid');
});

it('rejects a file over 50 MB without reading it', async () => {
  const file = { name: 'video.mp4', byteCount: 52_428_801, readText: jest.fn() };

  expect(await readBackupFile(file)).toEqual({ status: 'oversized' });
  expect(file.readText).not.toHaveBeenCalled();
});
