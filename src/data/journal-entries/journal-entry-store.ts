import { getDailyVerseId } from '../../domain/daily-verse/daily-verse';
import { mergeNotes } from '../../domain/notes/merge-texts';
import { isBlank, type JournalEntry } from '../../domain/notes/note';
import { buildSearchText } from '../../domain/notes/search-text';
import type { Verse } from '../../domain/verse';
import type { Database, SqlExecutor } from '../../services/database';
import { listVerses } from '../verses/verse-store';

export interface JournalDay {
  date: string;
  entry: JournalEntry | null;
  verseId: number;
  /** Null for a verse that the ASV omits. */
  verse: Verse | null;
}

export interface SaveJournalEntryInput {
  date: string;
  verseId: number;
  text: string;
  savedAt: number;
}

export async function getJournalEntry(executor: SqlExecutor, date: string): Promise<JournalEntry | null> {
  const [entry] = await executor.selectRows<JournalEntry>(
    `SELECT date, verse_id AS verseId, text, created_at AS createdAt, updated_at AS updatedAt
     FROM journal_entries WHERE date = ?`,
    [date],
  );
  return entry ?? null;
}

/** An existing entry supplies the verse, because a later release can assign another daily verse to `date`. */
export async function getJournalDay(executor: SqlExecutor, date: string): Promise<JournalDay> {
  const entry = await getJournalEntry(executor, date);
  const verseId = entry?.verseId ?? getDailyVerseId(date);
  const [verse = null] = await listVerses(executor, [verseId]);
  return { date, entry, verseId, verse };
}

/** Saves the entry for `date`. Blank `text` deletes the entry. An existing entry keeps its verse. */
export async function saveJournalEntry(
  executor: SqlExecutor,
  { date, verseId, text, savedAt }: SaveJournalEntryInput,
): Promise<void> {
  if (isBlank(text)) await executor.executeStatement('DELETE FROM journal_entries WHERE date = ?', [date]);
  else await upsertJournalEntry(executor, { date, verseId, text, createdAt: savedAt, updatedAt: savedAt });
}

/** Reverses the deletion of `deletedEntry`. An entry written for the same date since then is merged with it. */
export function restoreJournalEntry(database: Database, deletedEntry: JournalEntry): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    const currentEntry = await getJournalEntry(transaction, deletedEntry.date);
    await upsertJournalEntry(transaction, mergeNotes(currentEntry, deletedEntry));
  });
}

async function upsertJournalEntry(
  executor: SqlExecutor,
  { date, verseId, text, createdAt, updatedAt }: JournalEntry,
): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO journal_entries (date, verse_id, text, search_text, created_at, updated_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (date) DO UPDATE SET text = excluded.text, search_text = excluded.search_text,
       created_at = min(created_at, excluded.created_at), updated_at = excluded.updated_at`,
    [date, verseId, text, buildSearchText(text), createdAt, updatedAt],
  );
}
