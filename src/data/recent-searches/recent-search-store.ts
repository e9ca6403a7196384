import { MAX_RECENT_SEARCH_COUNT, type NewRecentSearch, type RecentSearch } from '../../domain/recent-search';
import type { SqlExecutor } from '../../services/database';

interface UpsertResult {
  id: string;
  /** True when the list already had an entry with the same query and filters. */
  hadDuplicate: boolean;
}

/** Returns the searches, newest first. */
export function listRecentSearches(executor: SqlExecutor): Promise<RecentSearch[]> {
  return executor.selectRows<RecentSearch>(
    `SELECT id, query, testament, book_id AS bookId, result_count AS resultCount, created_at AS createdAt
     FROM recent_searches ORDER BY created_at DESC, rowid DESC`,
  );
}

/** Adds `search` in place of any entry with the same filters and, ignoring case, the same query. */
export async function upsertRecentSearch(transaction: SqlExecutor, search: NewRecentSearch): Promise<UpsertResult> {
  const { query, testament, bookId, resultCount, createdAt } = search;
  const { changedRowCount: duplicateCount } = await transaction.executeStatement(
    'DELETE FROM recent_searches WHERE query = ? COLLATE NOCASE AND testament = ? AND book_id IS ?',
    [query, testament, bookId],
  );
  const [row] = await transaction.selectRows<{ id: string }>(
    `INSERT INTO recent_searches (query, testament, book_id, result_count, created_at) VALUES (?, ?, ?, ?, ?)
     RETURNING id`,
    [query, testament, bookId, resultCount, createdAt],
  );
  if (!row) throw new Error('Expected one row from the INSERT into recent_searches');
  await deleteExcessSearches(transaction);
  return { id: row.id, hadDuplicate: duplicateCount > 0 };
}

export async function deleteRecentSearches(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  await executor.executeStatement('DELETE FROM recent_searches WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Inserts deleted `searches` with their original times. One that has been run again keeps its newer entry. */
export async function restoreRecentSearches(
  transaction: SqlExecutor,
  searches: readonly RecentSearch[],
): Promise<void> {
  await transaction.executeStatement(
    `INSERT INTO recent_searches (id, query, testament, book_id, result_count, created_at)
     SELECT value ->> 'id', value ->> 'query', value ->> 'testament', value ->> 'bookId', value ->> 'resultCount',
       value ->> 'createdAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(searches)],
  );
  await deleteExcessSearches(transaction);
}

async function deleteExcessSearches(executor: SqlExecutor): Promise<void> {
  await executor.executeStatement(
    `DELETE FROM recent_searches
     WHERE id NOT IN (SELECT id FROM recent_searches ORDER BY created_at DESC, rowid DESC LIMIT ?)`,
    [MAX_RECENT_SEARCH_COUNT],
  );
}
