import { LONG_CONTENT_BACKUP } from './long-content-backup';
import { TYPICAL_BACKUP } from './typical-backup';

export const SAMPLE_BACKUPS = { typical: TYPICAL_BACKUP, longContent: LONG_CONTENT_BACKUP };

export type SampleName = keyof typeof SAMPLE_BACKUPS;
