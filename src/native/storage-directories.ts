import { Directory, Paths } from 'expo-file-system';

/** expo-sqlite's `defaultDatabaseDirectory`. */
export function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

/** Holds the unreadable user databases that `archiveUserDatabase` moved. */
export function getArchiveDirectory(): Directory {
  return new Directory(getDatabaseDirectory(), 'archive');
}

/** Holds every shared or picked file. It is in the internal cache, which react-native-share's FileProvider serves. */
export function getTransferDirectory(): Directory {
  return new Directory(Paths.cache, 'transfer');
}

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}
