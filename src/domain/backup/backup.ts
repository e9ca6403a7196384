import { z } from 'zod';

import { createUniqueArraySchema, timestampSchema, userRecordsSchema } from './user-records';
import { settingsSchema } from '../settings';
import { verseIdSchema } from '../verse-id-schema';

export const BACKUP_FORMAT = 'offline-scripture-study-backup';
export const BACKUP_VERSION = 1;

const settingSchemas = settingsSchema.shape;

/** unwrap() removes the fallback, so an invalid value is reported. `reminderId` is valid only on its own device. */
export const backupSettingsSchema = z.object({
  fontSize: settingSchemas.fontSize.unwrap(),
  lineSpacing: settingSchemas.lineSpacing.unwrap(),
  appearance: settingSchemas.appearance.unwrap(),
  speechRate: settingSchemas.speechRate.unwrap(),
  cardBackground: settingSchemas.cardBackground.unwrap(),
  reminderEnabled: settingSchemas.reminderEnabled.unwrap(),
  reminderTime: settingSchemas.reminderTime.unwrap(),
  reminderShowsVerse: settingSchemas.reminderShowsVerse.unwrap(),
  onlineTranslations: settingSchemas.onlineTranslations.unwrap(),
  translationId: settingSchemas.translationId.unwrap(),
});

const draftRecordSchema = z.object({ key: z.string().min(1), text: z.string(), baseText: z.string() });

/** The file format that docs/backup.md describes. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  settings: backupSettingsSchema,
  readingPosition: verseIdSchema.nullable(),
  drafts: createUniqueArraySchema(draftRecordSchema, ({ key }) => key),
  ...userRecordsSchema.shape,
});

export type Backup = z.infer<typeof backupSchema>;
