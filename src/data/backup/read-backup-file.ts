import { BACKUP_FORMAT } from '../../domain/backup/backup';
import { MAX_UNRECOGNIZED_FILE_BYTE_COUNT, parseBackup, type BackupParseResult } from '../../domain/backup/backup-file';
import type { PickedFile } from '../../services/file-service';

/** An export writes `format` first, so these bytes contain it, also after an editor has indented the file. */
const HEADER_BYTE_COUNT = 1_024;

/** Reads a backup of any size. Another large file, such as a video, is rejected before it is read into memory. */
export async function readBackupFile(file: PickedFile): Promise<BackupParseResult> {
  if (file.byteCount > MAX_UNRECOGNIZED_FILE_BYTE_COUNT) {
    const header = await file.readText(HEADER_BYTE_COUNT);
    if (!header.includes(BACKUP_FORMAT)) return { status: 'oversized' };
  }
  return parseBackup(await file.readText());
}
