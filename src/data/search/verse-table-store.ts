import { parseUint16Blob, parseUint32Blob } from './blob';
import { createVerseTable, type VerseTable } from '../../domain/search/verse-table';
import type { SqlExecutor } from '../../services/database';

const verseTables = new WeakMap<SqlExecutor, VerseTable>();

/** Loads the table on the first call for `executor`. It is the only search data that stays in memory. */
export async function getVerseTable(executor: SqlExecutor): Promise<VerseTable> {
  const cachedTable = verseTables.get(executor);
  if (cachedTable) return cachedTable;

  const [row] = await executor.selectRows<Record<'verseIds' | 'defaultRanking' | 'defaultRanks', Uint8Array>>(
    'SELECT verse_ids AS verseIds, default_ranking AS defaultRanking, default_ranks AS defaultRanks FROM verse_table',
  );
  if (!row) throw new Error('verse_table must have one row, found none');
  const verseTable = createVerseTable({
    verseIds: parseUint32Blob(row.verseIds),
    defaultRanking: parseUint16Blob(row.defaultRanking),
    defaultRanks: parseUint16Blob(row.defaultRanks),
  });
  verseTables.set(executor, verseTable);
  return verseTable;
}
