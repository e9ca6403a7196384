import { getDocumentAsync } from 'expo-document-picker';

import { listTestFiles, writeTestFile } from './support/node-file-system';
import { selectByPlatform } from './support/select-by-platform';
import { fileService } from '../../src/native/file-service';

jest.mock('expo-file-system', () => jest.requireActual('./support/node-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedFile(content: string): void {
  const uri = writeTestFile('inbox/copy.json', content);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] });
}

it('accepts any file type and requests a cache copy only on Android', async () => {
  mockPickedFile('{}');

  await fileService.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: selectByPlatform({ ios: false, android: true }),
  });
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await fileService.pickFile()).toBeNull();
});

it('reports the original name and the size in bytes', async () => {
  mockPickedFile('grâce');

  expect(await fileService.pickFile()).toMatchObject({ name: 'backup.json', byteCount: 6 });
});

it('decodes UTF-8 without the byte-order mark', async () => {
  mockPickedFile('\uFEFFgrâce');

  const pickedFile = await fileService.pickFile();

  expect(await pickedFile?.readText()).toBe('grâce');
});

it('reads only the first maxByteCount bytes', async () => {
  mockPickedFile('grâce');

  const pickedFile = await fileService.pickFile();

  expect(await pickedFile?.readText(4)).toBe('grâ');
});

it('reads the second file after two picks', async () => {
  mockPickedFile('first');
  await fileService.pickFile();
  mockPickedFile('second');

  const pickedFile = await fileService.pickFile();

  expect(await pickedFile?.readText()).toBe('second');
});

it('deletes picked, shared and archived files and keeps user.db', async () => {
  mockPickedFile('{}');
  await fileService.pickFile();
  writeTestFile('cache/transfer/notes.md', 'shared');
  writeTestFile('document/SQLite/archive/1000/user.db', 'archived');
  writeTestFile('document/SQLite/user.db', 'current');

  await fileService.deleteResidualFiles();

  expect(listTestFiles('.')).toEqual(['document/SQLite/user.db']);
});

it('resolves when no residual file exists', async () => {
  await expect(fileService.deleteResidualFiles()).resolves.toBeUndefined();
});
