import { chunk } from 'es-toolkit/array/chunk';

import { createStepTracker, type ProgressListener } from './progress';
import type { UserRecords } from '../../domain/backup/user-records';
import type { Note } from '../../domain/notes/note';
import { buildSearchText } from '../../domain/notes/search-text';
import type { SqlExecutor } from '../../services/database';

/** Large enough to need few native calls, and small enough that the progress bar moves between them. */
const BATCH_SIZE = 2_000;

const REPLACE_NOTES = `
  INSERT OR REPLACE INTO notes (verse_id, created_at, updated_at, search_text, text)
  SELECT value ->> 'verseId', value ->> 'createdAt', value ->> 'updatedAt', value ->> 'searchText', value ->> 'text'
  FROM json_each(?)`;

const REPLACE_JOURNAL_ENTRIES = `
  INSERT OR REPLACE INTO journal_entries (date, verse_id, created_at, updated_at, search_text, text)
  SELECT value ->> 'date', value ->> 'verseId', value ->> 'createdAt', value ->> 'updatedAt', value ->> 'searchText',
    value ->> 'text'
  FROM json_each(?)`;

const REPLACE_HIGHLIGHTS = `
  INSERT OR REPLACE INTO highlights (verse_id, color, updated_at)
  SELECT value ->> 'verseId', value ->> 'color', value ->> 'updatedAt' FROM json_each(?)`;

const REPLACE_FAVORITES = `
  INSERT OR REPLACE INTO favorites (verse_id, source, created_at)
  SELECT value ->> 'verseId', value ->> 'source', value ->> 'createdAt' FROM json_each(?)`;

// Replacing a lesson deletes its passages through the foreign key.
const REPLACE_LESSONS = `
  INSERT OR REPLACE INTO lessons (id, title, created_at, updated_at)
  SELECT value ->> 'id', value ->> 'title', value ->> 'createdAt', value ->> 'updatedAt' FROM json_each(?)`;

const INSERT_LESSON_PASSAGES = `
  INSERT INTO lesson_passages (id, lesson_id, position, start_verse_id, end_verse_id, comment)
  SELECT value ->> 'id', value ->> 'lessonId', value ->> 'position', value ->> 'startVerseId', value ->> 'endVerseId',
    value ->> 'comment'
  FROM json_each(?)`;

const REPLACE_PLAN_STATE = 'INSERT OR REPLACE INTO plan_state (id, start_date) SELECT 1, value FROM json_each(?)';

const REPLACE_PLAN_PROGRESS = `
  INSERT OR REPLACE INTO plan_progress (day, passage_index, done_at)
  SELECT value ->> 'day', value ->> 'passageIndex', value ->> 'doneAt' FROM json_each(?)`;

const REPLACE_HISTORY_ENTRIES = `
  INSERT OR REPLACE INTO history_entries (id, book_id, chapter, translation_id, opened_at)
  SELECT value ->> 'id', value ->> 'bookId', value ->> 'chapter', value ->> 'translationId', value ->> 'openedAt'
  FROM json_each(?)`;

const INSERT_RECENT_SEARCHES = `
  INSERT INTO recent_searches (id, query, testament, book_id, result_count, created_at)
  SELECT value ->> 'id', value ->> 'query', value ->> 'testament', value ->> 'bookId', value ->> 'resultCount',
    value ->> 'createdAt'
  FROM json_each(?)`;

interface Batch {
  sql: string;
  records: readonly unknown[];
}

/** Writes the result of `getRecordChanges`. Each batch is one statement and one progress step. */
export async function writeUserRecords(
  transaction: SqlExecutor,
  changes: UserRecords,
  onProgress?: ProgressListener,
): Promise<void> {
  const lessonPassages = changes.lessons.flatMap((lesson) =>
    lesson.passages.map((passage, position) => ({ ...passage, lessonId: lesson.id, position })),
  );
  const batches = [
    ...createBatches(REPLACE_NOTES, changes.notes.map(addSearchText)),
    ...createBatches(REPLACE_JOURNAL_ENTRIES, changes.journalEntries.map(addSearchText)),
    ...createBatches(REPLACE_HIGHLIGHTS, changes.highlights),
    ...createBatches(REPLACE_FAVORITES, changes.favorites),
    ...createBatches(REPLACE_LESSONS, changes.lessons),
    ...createBatches(INSERT_LESSON_PASSAGES, lessonPassages),
    ...createBatches(REPLACE_PLAN_STATE, changes.planStartDate === null ? [] : [changes.planStartDate]),
    ...createBatches(REPLACE_PLAN_PROGRESS, changes.planProgress),
    ...createBatches(REPLACE_HISTORY_ENTRIES, changes.historyEntries),
    ...createBatches(INSERT_RECENT_SEARCHES, changes.recentSearches),
  ];

  if (changes.recentSearches.length > 0) await transaction.executeStatement('DELETE FROM recent_searches');
  const trackStep = createStepTracker(batches.length, onProgress);
  for (const { sql, records } of batches) {
    await trackStep(transaction.executeStatement(sql, [JSON.stringify(records)]));
  }
}

function createBatches(sql: string, records: readonly unknown[]): Batch[] {
  return chunk(records, BATCH_SIZE).map((batchRecords) => ({ sql, records: batchRecords }));
}

function addSearchText(note: Note): Note & { searchText: string } {
  return { ...note, searchText: buildSearchText(note.text) };
}
