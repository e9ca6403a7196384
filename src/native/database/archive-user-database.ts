import { Directory, File } from 'expo-file-system';

import { USER_DATABASE_FILE_NAME } from './open-native-database';
import { ensureDirectory, getArchiveDirectory, getDatabaseDirectory } from '../storage-directories';

/** Moves the user database and its journal to a new archive subdirectory. The connection must be closed. */
export async function archiveUserDatabase(): Promise<void> {
  const outputDirectory = ensureDirectory(new Directory(getArchiveDirectory(), String(Date.now())));
  // The journal moves first: after an interruption, SQLite would delete a journal that has no database beside it.
  for (const fileName of [`${USER_DATABASE_FILE_NAME}-journal`, USER_DATABASE_FILE_NAME]) {
    const file = new File(getDatabaseDirectory(), fileName);
    if (file.exists) await file.move(new File(outputDirectory, fileName));
  }
}
