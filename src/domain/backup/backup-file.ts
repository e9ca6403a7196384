import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backup';

export const MAX_UNRECOGNIZED_FILE_MEGABYTE_COUNT = 50;
export const MAX_UNRECOGNIZED_FILE_BYTE_COUNT = MAX_UNRECOGNIZED_FILE_MEGABYTE_COUNT * 1024 * 1024;

export type BackupRejection =
  | { status: 'oversized' | 'empty' | 'foreign' | 'malformed' | 'newerVersion' }
  /** `path` locates the first invalid value, such as `notes[3].verseId`. */
  | { status: 'invalid'; path: string };

export type BackupParseResult = { status: 'valid'; backup: Backup } | BackupRejection;

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: z.number().gt(BACKUP_VERSION) });

/** Validates all of `text`. The format and version are checked first, because a newer version can have any shape. */
export function parseBackup(text: string): BackupParseResult {
  // trim() also removes a byte-order mark, which JSON.parse rejects.
  const jsonText = text.trim();
  if (jsonText === '') return { status: 'empty' };

  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    // `format` is the first property of the file, so a truncated backup still contains it.
    return { status: text.includes(BACKUP_FORMAT) ? 'malformed' : 'foreign' };
  }
  if (!formatSchema.safeParse(json).success) return { status: 'foreign' };
  if (newerVersionSchema.safeParse(json).success) return { status: 'newerVersion' };

  const result = backupSchema.safeParse(json);
  if (!result.success) return { status: 'invalid', path: z.core.toDotPath(result.error.issues[0]?.path ?? []) };
  return { status: 'valid', backup: result.data };
}
