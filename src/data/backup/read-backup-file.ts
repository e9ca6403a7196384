import { MAX_BACKUP_BYTE_COUNT, parseBackup, type BackupParseResult } from '../../domain/backup/backup-file';
import type { PickedFile } from '../../services/file-service';

/** An oversized `file` is rejected before it is read into memory. */
export async function readBackupFile(file: PickedFile): Promise<BackupParseResult> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return { status: 'oversized' };
  return parseBackup(await file.readText());
}
