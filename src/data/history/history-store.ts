import {
  HISTORY_MERGE_INTERVAL_MS,
  RECENT_CHAPTER_LIMIT,
  type HistoryEntry,
  type OpenedChapter,
} from '../../domain/history';
import type { SqlExecutor } from '../../services/database';
import { PAGE_SIZE } from '../pagination';
import { selectCount } from '../select-count';

/** Updates the chapter's entry from the last `HISTORY_MERGE_INTERVAL_MS`, or inserts an entry when it has none. */
export async function upsertHistoryEntry(
  executor: SqlExecutor,
  { bookId, chapter, translationId, openedAt }: Omit<HistoryEntry, 'id'>,
): Promise<void> {
  // Reusing the recent entry's id turns the insert into an update, so the rule needs no transaction.
  await executor.executeStatement(
    `WITH recent_entry AS (
       SELECT id FROM history_entries WHERE book_id = ? AND chapter = ? AND opened_at BETWEEN ? AND ?
       ORDER BY opened_at DESC LIMIT 1
     )
     INSERT INTO history_entries (id, book_id, chapter, translation_id, opened_at)
     VALUES (ifnull((SELECT id FROM recent_entry), lower(hex(randomblob(16)))), ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET translation_id = excluded.translation_id, opened_at = excluded.opened_at`,
    [bookId, chapter, openedAt - HISTORY_MERGE_INTERVAL_MS, openedAt, bookId, chapter, translationId, openedAt],
  );
}

/** Returns one page of entries, newest first. */
export function listHistoryEntries(executor: SqlExecutor, offset: number = 0): Promise<HistoryEntry[]> {
  return executor.selectRows<HistoryEntry>(
    `SELECT id, book_id AS bookId, chapter, translation_id AS translationId, opened_at AS openedAt
     FROM history_entries ORDER BY opened_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [PAGE_SIZE, offset],
  );
}

/** Returns the most recently opened chapters, newest first. Each chapter appears once. */
export function listRecentChapters(executor: SqlExecutor): Promise<OpenedChapter[]> {
  return executor.selectRows<OpenedChapter>(
    `SELECT book_id AS bookId, chapter, max(opened_at) AS openedAt FROM history_entries
     GROUP BY book_id, chapter ORDER BY openedAt DESC LIMIT ?`,
    [RECENT_CHAPTER_LIMIT],
  );
}

export async function listOpenedChapterNumbers(executor: SqlExecutor, bookId: number): Promise<number[]> {
  const rows = await executor.selectRows<{ chapter: number }>(
    'SELECT DISTINCT chapter FROM history_entries WHERE book_id = ? ORDER BY chapter',
    [bookId],
  );
  return rows.map((row) => row.chapter);
}

export function countOpenedChapters(executor: SqlExecutor): Promise<number> {
  return selectCount(executor, 'SELECT count(*) AS count FROM (SELECT DISTINCT book_id, chapter FROM history_entries)');
}
