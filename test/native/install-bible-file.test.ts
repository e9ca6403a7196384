import fs from 'node:fs';

import { File, listTestFiles, readTestFile, writeTestFile } from './support/node-file-system';
import { createTestAsset } from './support/test-asset';
import { deleteDamagedBibleFile, installBibleFile } from '../../src/native/database/install-bible-file';

jest.mock('expo-file-system', () => jest.requireActual('./support/node-file-system'));

afterEach(() => {
  jest.restoreAllMocks();
});

function interruptNextCopy(): void {
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (destination) => {
    fs.writeFileSync(destination.filePath, 'vers');
    throw new Error('ENOSPC');
  });
}

it('copies the asset on the first launch', async () => {
  const fileName = await installBibleFile(createTestAsset('version 1'));

  expect(readTestFile(`document/SQLite/${fileName}`)).toBe('version 1');
});

it('does not load the asset when an identical copy is installed', async () => {
  await installBibleFile(createTestAsset('version 1'));
  const asset = createTestAsset('version 1');

  await installBibleFile(asset);

  expect(asset.downloadAsync).not.toHaveBeenCalled();
});

it('never gives an interrupted copy the installed name', async () => {
  interruptNextCopy();

  await expect(installBibleFile(createTestAsset('version 1'))).rejects.toThrow('ENOSPC');

  expect(listTestFiles('document/SQLite')).toEqual([expect.stringMatching(/\.partial$/)]);
});

it('replaces an interrupted copy on the next launch', async () => {
  interruptNextCopy();
  await Promise.allSettled([installBibleFile(createTestAsset('version 1'))]);

  const fileName = await installBibleFile(createTestAsset('version 1'));

  expect(listTestFiles('document/SQLite')).toEqual([fileName]);
  expect(readTestFile(`document/SQLite/${fileName}`)).toBe('version 1');
});

it('replaces an older version', async () => {
  await installBibleFile(createTestAsset('version 1'));

  const fileName = await installBibleFile(createTestAsset('version 2'));

  expect(listTestFiles('document/SQLite')).toEqual([fileName]);
  expect(readTestFile(`document/SQLite/${fileName}`)).toBe('version 2');
});

it.each([
  ['empty', ''],
  ['truncated', 'vers'],
  ['changed in one byte', 'versiom 1'],
])('deletes a copy that is %s', async (_description, damagedContent) => {
  const fileName = await installBibleFile(createTestAsset('version 1'));
  writeTestFile(`document/SQLite/${fileName}`, damagedContent);

  deleteDamagedBibleFile(createTestAsset('version 1'));

  expect(listTestFiles('document/SQLite')).toEqual([]);
});

it('does not delete an intact copy', async () => {
  const fileName = await installBibleFile(createTestAsset('version 1'));

  deleteDamagedBibleFile(createTestAsset('version 1'));

  expect(listTestFiles('document/SQLite')).toEqual([fileName]);
});

it.each(['user.db', 'user.db-journal', 'archive/1/user.db'])('leaves %s unchanged', async (relativePath) => {
  writeTestFile(`document/SQLite/${relativePath}`, 'user data');

  await installBibleFile(createTestAsset('version 1'));

  expect(readTestFile(`document/SQLite/${relativePath}`)).toBe('user data');
});
