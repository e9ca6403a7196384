import { createVerseTable, type VerseTable } from '../../domain/search/verse-table';
import type { SqlExecutor } from '../../services/database';

const verseTables = new WeakMap<SqlExecutor, VerseTable>();

/** Loads the table on the first call for `executor`. It is the only search data that stays in memory. */
export async function getVerseTable(executor: SqlExecutor): Promise<VerseTable> {
  const cachedTable = verseTables.get(executor);
  if (cachedTable) return cachedTable;

  const [row] = await executor.selectRows<{ verseIds: string }>(
    'SELECT json_group_array(verse_id ORDER BY verse_id) AS verseIds FROM search_verses',
  );
  const verseTable = createVerseTable(JSON.parse(row?.verseIds ?? '[]'));
  verseTables.set(executor, verseTable);
  return verseTable;
}
