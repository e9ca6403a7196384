import { createStepTracker, type ProgressListener } from './progress';
import type { UserRecords } from '../../domain/backup/user-records';
import type { SqlExecutor } from '../../services/database';

// Each statement returns one JSON value, so a table crosses the native boundary as one string and not as rows.
const SELECT_STATEMENTS: Record<keyof UserRecords, string> = {
  notes: `
    SELECT json_group_array(
      json_object('verseId', verse_id, 'text', text, 'createdAt', created_at, 'updatedAt', updated_at)
      ORDER BY verse_id
    ) AS json FROM notes`,
  journalEntries: `
    SELECT json_group_array(
      json_object('date', date, 'verseId', verse_id, 'text', text, 'createdAt', created_at, 'updatedAt', updated_at)
      ORDER BY date
    ) AS json FROM journal_entries`,
  highlights: `
    SELECT json_group_array(
      json_object('verseId', verse_id, 'color', color, 'updatedAt', updated_at)
      ORDER BY verse_id
    ) AS json FROM highlights`,
  favorites: `
    SELECT json_group_array(
      json_object('verseId', verse_id, 'source', source, 'createdAt', created_at)
      ORDER BY verse_id
    ) AS json FROM favorites`,
  lessons: `
    SELECT json_group_array(
      json_object('id', id, 'title', title, 'createdAt', created_at, 'updatedAt', updated_at, 'passages', json((
        SELECT json_group_array(
          json_object('id', id, 'startVerseId', start_verse_id, 'endVerseId', end_verse_id, 'comment', comment)
          ORDER BY position, id
        ) FROM lesson_passages WHERE lesson_id = lessons.id
      )))
      ORDER BY created_at, id
    ) AS json FROM lessons`,
  planStartDate: 'SELECT json_quote((SELECT start_date FROM plan_state)) AS json',
  planProgress: `
    SELECT json_group_array(
      json_object('day', day, 'passageIndex', passage_index, 'doneAt', done_at)
      ORDER BY day, passage_index
    ) AS json FROM plan_progress`,
  historyEntries: `
    SELECT json_group_array(
      json_object('id', id, 'bookId', book_id, 'chapter', chapter, 'translationId', translation_id,
        'openedAt', opened_at)
      ORDER BY opened_at, rowid
    ) AS json FROM history_entries`,
  recentSearches: `
    SELECT json_group_array(
      json_object('id', id, 'query', query, 'testament', testament, 'bookId', book_id, 'resultCount', result_count,
        'createdAt', created_at)
      ORDER BY created_at, rowid
    ) AS json FROM recent_searches`,
};

export async function selectRecords<Name extends keyof UserRecords>(
  executor: SqlExecutor,
  name: Name,
): Promise<UserRecords[Name]> {
  const [row] = await executor.selectRows<{ json: string }>(SELECT_STATEMENTS[name]);
  if (!row) throw new Error(`Expected one row from the statement that selects ${name}`);
  return JSON.parse(row.json);
}

/** `transaction` makes the result one consistent snapshot. Each statement is one progress step. */
export async function readUserRecords(transaction: SqlExecutor, onProgress?: ProgressListener): Promise<UserRecords> {
  const trackStep = createStepTracker(Object.keys(SELECT_STATEMENTS).length, onProgress);
  return {
    notes: await trackStep(selectRecords(transaction, 'notes')),
    journalEntries: await trackStep(selectRecords(transaction, 'journalEntries')),
    highlights: await trackStep(selectRecords(transaction, 'highlights')),
    favorites: await trackStep(selectRecords(transaction, 'favorites')),
    lessons: await trackStep(selectRecords(transaction, 'lessons')),
    planStartDate: await trackStep(selectRecords(transaction, 'planStartDate')),
    planProgress: await trackStep(selectRecords(transaction, 'planProgress')),
    historyEntries: await trackStep(selectRecords(transaction, 'historyEntries')),
    recentSearches: await trackStep(selectRecords(transaction, 'recentSearches')),
  };
}
