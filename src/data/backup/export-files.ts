import { createBackup } from './backup-store';
import { createStepTracker, type ProgressListener } from './progress';
import { selectRecords } from './read-user-records';
import { formatNotesMarkdown } from '../../domain/backup/notes-markdown';
import { formatLocalDate } from '../../domain/local-date';
import type { SqlExecutor } from '../../services/database';
import type { SharedTextFile } from '../../services/share-service';
import type { UserStorage } from '../user-data/user-storage';
import { listVerses } from '../verses/verse-store';

const NOTES_STATEMENT_COUNT = 4;

export async function createBackupFile(
  storage: UserStorage,
  exportedAt: number,
  onProgress?: ProgressListener,
): Promise<SharedTextFile> {
  return {
    fileName: `scripture-study-backup-${formatLocalDate(exportedAt)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(await createBackup(storage, exportedAt, onProgress)),
  };
}

/** Returns null when there is no note, journal entry or highlight. */
export async function createNotesFile(
  executor: SqlExecutor,
  exportedAt: number,
  onProgress?: ProgressListener,
): Promise<SharedTextFile | null> {
  const trackStep = createStepTracker(NOTES_STATEMENT_COUNT, onProgress);
  const notes = await trackStep(selectRecords(executor, 'notes'));
  const journalEntries = await trackStep(selectRecords(executor, 'journalEntries'));
  const highlights = await trackStep(selectRecords(executor, 'highlights'));
  const verseIds = new Set([...notes, ...journalEntries, ...highlights].map(({ verseId }) => verseId));
  if (verseIds.size === 0) return null;

  const verses = await trackStep(listVerses(executor, [...verseIds]));
  return {
    fileName: `scripture-study-notes-${formatLocalDate(exportedAt)}.md`,
    mimeType: 'text/markdown',
    content: formatNotesMarkdown({ notes, journalEntries, highlights, verses, exportedAt }),
  };
}
