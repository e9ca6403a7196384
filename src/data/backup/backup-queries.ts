import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { restoreBackup, type RestoreResult } from './backup-store';
import { createBackupFile, createNotesFile } from './export-files';
import type { ProgressListener } from './progress';
import { readBackupFile } from './read-backup-file';
import type { Backup } from '../../domain/backup/backup';
import type { BackupParseResult } from '../../domain/backup/backup-file';
import { timestampSchema } from '../../domain/backup/user-records';
import { useServices } from '../../services/services-context';
import { useStoredValue, writeStoredValue, type StoredValue } from '../stored-value';
import { USER_TABLES } from '../user-tables';

const LAST_EXPORT_TIME: StoredValue<number | null> = {
  key: 'backup.lastExportTime',
  schema: timestampSchema.nullable().catch(null),
};

export type PickedBackup = BackupParseResult & { fileName: string };

/** Returns the creation time of the last backup file that the user could have saved. */
export function useLastExportTime(): number | null {
  return useStoredValue(LAST_EXPORT_TIME);
}

export function useExportBackup(): UseMutationResult<void, Error, ProgressListener> {
  const { database, keyValueStore, shareService } = useServices();
  return useMutation({
    mutationFn: async (onProgress) => {
      const exportedAt = Date.now();
      const file = await createBackupFile({ database, keyValueStore }, exportedAt, onProgress);
      const outcome = await shareService.shareTextFile(file);
      // Android can report `cancelled` after a successful share, so only a cancellation on iOS is certain.
      const isCancelled = outcome === 'cancelled' && Platform.OS === 'ios';
      if (!isCancelled) writeStoredValue(keyValueStore, LAST_EXPORT_TIME, exportedAt);
    },
    meta: { failureSummary: 'Couldn’t export your backup.' },
  });
}

export function useExportNotes(): UseMutationResult<{ isEmpty: boolean }, Error, ProgressListener> {
  const { database, shareService } = useServices();
  return useMutation({
    mutationFn: async (onProgress) => {
      const file = await createNotesFile(database, Date.now(), onProgress);
      if (file) await shareService.shareTextFile(file);
      return { isEmpty: file === null };
    },
    meta: { failureSummary: 'Couldn’t export your notes.' },
  });
}

/** Picks a file and validates it. The result is null when the user cancels. */
export function usePickBackup(): UseMutationResult<PickedBackup | null, Error, void> {
  const { fileService } = useServices();
  return useMutation({
    mutationFn: async () => {
      const file = await fileService.pickFile();
      return file && { ...(await readBackupFile(file)), fileName: file.name };
    },
    // The cache would otherwise keep the whole backup in memory after the screen closes.
    gcTime: 0,
    meta: { failureSummary: 'Couldn’t open that file.' },
  });
}

export function useRestoreBackup(backup: Backup): UseMutationResult<RestoreResult, Error, ProgressListener> {
  const { database, haptics, keyValueStore, reminderScheduler } = useServices();
  return useMutation({
    mutationFn: async (onProgress) => {
      // A new phone has not been asked yet. Without permission the restore continues, and the reminder sync reports it.
      if (backup.settings.reminderEnabled) await Promise.allSettled([reminderScheduler.requestPermission()]);
      return restoreBackup({ database, keyValueStore }, backup, onProgress);
    },
    onSuccess: () => haptics.playLightImpact(),
    gcTime: 0,
    meta: { writtenTables: USER_TABLES, failureSummary: null },
  });
}
