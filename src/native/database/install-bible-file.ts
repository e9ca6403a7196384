import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { ensureDirectory, getDatabaseDirectory } from '../storage-directories';

const BIBLE_FILE_PREFIX = 'bible-';

/** `bibleAsset.hash` is the MD5 of the bundled file, so it versions the copy. */
function getInstalledFile(bibleAsset: Asset): File {
  return new File(getDatabaseDirectory(), `${BIBLE_FILE_PREFIX}${bibleAsset.hash}.db`);
}

/**
 * Deletes the installed copy when it differs from `bibleAsset`, and returns whether it did.
 * Hashing reads the whole file synchronously, so call this only after SQLite has reported an error.
 */
export function deleteDamagedBibleFile(bibleAsset: Asset): boolean {
  const installedFile = getInstalledFile(bibleAsset);
  const isDamaged = installedFile.exists && installedFile.md5 !== bibleAsset.hash;
  if (isDamaged) installedFile.delete();
  return isDamaged;
}

/** Copies `bibleAsset` into the database directory unless its version is there, and resolves to the copy's name. */
export async function installBibleFile(bibleAsset: Asset): Promise<string> {
  const directory = ensureDirectory(getDatabaseDirectory());
  const installedFile = getInstalledFile(bibleAsset);
  if (installedFile.exists) return installedFile.name;

  // Older and partial copies are deleted first, which frees the space for the new copy.
  for (const entry of directory.list()) {
    if (entry.name.startsWith(BIBLE_FILE_PREFIX)) entry.delete();
  }

  // In a release build, downloadAsync reads from the app package and uses no network.
  const { localUri } = await bibleAsset.downloadAsync();
  if (!localUri) throw new Error(`localUri is null after loading the asset ${bibleAsset.uri}`);

  // A copy is not atomic. A move within one directory is.
  const partialFile = new File(directory, `${installedFile.name}.partial`);
  await new File(localUri).copy(partialFile);
  await partialFile.move(installedFile);
  return installedFile.name;
}
