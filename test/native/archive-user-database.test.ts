import { listTestFiles, readTestFile, writeTestFile } from './support/node-file-system';
import { archiveUserDatabase } from '../../src/native/database/archive-user-database';

jest.mock('expo-file-system', () => jest.requireActual('./support/node-file-system'));

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
});

it('moves only user.db and its journal to the archive', async () => {
  writeTestFile('document/SQLite/user.db', 'database');
  writeTestFile('document/SQLite/user.db-journal', 'journal');
  writeTestFile('document/SQLite/bible-1.db', 'text');

  await archiveUserDatabase();

  expect(listTestFiles('document/SQLite')).toEqual([
    'archive/1000/user.db',
    'archive/1000/user.db-journal',
    'bible-1.db',
  ]);
});

it('keeps an earlier archive', async () => {
  writeTestFile('document/SQLite/user.db', 'first database');
  await archiveUserDatabase();
  jest.setSystemTime(2000);
  writeTestFile('document/SQLite/user.db', 'second database');

  await archiveUserDatabase();

  expect(readTestFile('document/SQLite/archive/1000/user.db')).toBe('first database');
  expect(readTestFile('document/SQLite/archive/2000/user.db')).toBe('second database');
});
