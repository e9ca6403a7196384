import { differenceWith } from 'es-toolkit/array/differenceWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ProgressListener } from './progress';
import { readUserRecords } from './read-user-records';
import { writeUserRecords } from './write-user-records';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSettingsSchema, type Backup } from '../../domain/backup/backup';
import { getRecordChanges } from '../../domain/backup/record-changes';
import { countRecords, type RecordCount } from '../../domain/backup/record-counts';
import { listDraftRecords, restoreDrafts } from '../drafts/draft-store';
import { getReadingPosition, saveReadingPosition } from '../reading-position/reading-position-store';
import { readSettings, writeSettings } from '../settings/settings-store';
import type { UserStorage } from '../user-data/user-storage';

export interface RestoreResult {
  /** The records that were added or changed. */
  changeCounts: RecordCount[];
  /** The failure of a key-value write, which occurs after the commit. Null when every write succeeded. */
  keyValueError: unknown;
}

export async function createBackup(
  { database, keyValueStore }: UserStorage,
  exportedAt: number,
  onProgress?: ProgressListener,
): Promise<Backup> {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: backupSettingsSchema.parse(readSettings(keyValueStore)),
    readingPosition: getReadingPosition(keyValueStore),
    drafts: listDraftRecords(keyValueStore),
    ...(await database.runInTransaction((transaction) => readUserRecords(transaction, onProgress))),
  };
}

/** Merges `backup` in one transaction, then writes the key-value store. A rejection means that nothing changed. */
export async function restoreBackup(
  { database, keyValueStore }: UserStorage,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  const changedRecords = await database.runInTransaction(async (transaction) => {
    const localRecords = await readUserRecords(transaction);
    const changes = getRecordChanges(localRecords, backup);
    await writeUserRecords(transaction, changes, onProgress);
    return { ...changes, recentSearches: differenceWith(changes.recentSearches, localRecords.recentSearches, isEqual) };
  });

  try {
    const localDrafts = listDraftRecords(keyValueStore);
    restoreDrafts(keyValueStore, backup.drafts);
    const drafts = differenceWith(listDraftRecords(keyValueStore), localDrafts, isEqual);
    if (backup.readingPosition !== null && getReadingPosition(keyValueStore) === null) {
      saveReadingPosition(keyValueStore, backup.readingPosition);
    }
    writeSettings(keyValueStore, backup.settings);
    return { changeCounts: countRecords({ ...changedRecords, drafts }), keyValueError: null };
  } catch (keyValueError) {
    return { changeCounts: countRecords({ ...changedRecords, drafts: [] }), keyValueError };
  }
}
