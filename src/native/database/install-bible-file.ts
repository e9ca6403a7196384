import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { ensureDirectory, getDatabaseDirectory } from '../storage-directories';

const BIBLE_FILE_PREFIX = 'bible-';

/**
 * Copies `bibleAsset` into the database directory unless an identical copy is there, and resolves to the copy's name.
 * `bibleAsset.hash` is the MD5 of the bundled file, so it both versions the copy and detects a damaged one.
 */
export async function installBibleFile(bibleAsset: Asset): Promise<string> {
  const directory = ensureDirectory(getDatabaseDirectory());
  const installedFile = new File(directory, `${BIBLE_FILE_PREFIX}${bibleAsset.hash}.db`);
  if (installedFile.exists && installedFile.md5 === bibleAsset.hash) return installedFile.name;

  // Older, damaged and partial copies are deleted first, which frees the space for the new copy.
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
