import { uniqBy } from 'es-toolkit/array/uniqBy';
import { TypedFastBitSet } from 'typedfastbitset';

import { parseUint16Blob, parseUint32Blob } from './blob';
import { getVerseTable } from './verse-table-store';
import type { IndexTerm } from '../../domain/search/index-term';
import type { PostingList, PostingLists } from '../../domain/search/posting-list';
import { createVerseSet } from '../../domain/search/verse-set';
import type { SqlExecutor } from '../../services/database';

interface PostingListRow {
  expression: string;
  /** A BLOB for a precomputed term, and a JSON array of verse indexes for any other. */
  postings: Uint8Array | string;
  /** Null unless `postings` is a bit set. */
  bitmapVerseCount: number | null;
  isRanked: 0 | 1;
}

/** FTS5's rank is a negative BM25 score, which a popularity of 100 doubles. */
const INDEX_RANK_SQL = `iif(term.value ->> 'isRanked', rank * (100 + popularity), 0)`;

/** Selects a JSON array of the verse indexes of the `IndexTerm` in `term.value`. The build stores what this returns. */
export const VERSE_INDEXES_SQL = `
  CASE term.value ->> 'table'
    WHEN 'verses_fts' THEN (
      SELECT json_group_array(verse_index)
      FROM verses_fts(term.value ->> 'expression') CROSS JOIN search_verses ON verse_id = verses_fts.rowid)
    WHEN 'lemmas_fts' THEN (
      SELECT json_group_array(verse_index ORDER BY ${INDEX_RANK_SQL}, verse_index)
      FROM lemmas_fts(term.value ->> 'expression') CROSS JOIN search_verses ON verse_index = lemmas_fts.rowid)
    ELSE (SELECT json_group_array(rowid) FROM lemma_pairs_fts(term.value ->> 'expression'))
  END`;

/** Loads the posting lists of `terms` in one statement: a frequent term from `precomputed_terms`, any other from FTS5. */
export async function loadPostingLists(executor: SqlExecutor, terms: readonly IndexTerm[]): Promise<PostingLists> {
  if (terms.length === 0) return new Map();
  const { verseIds } = await getVerseTable(executor);
  const rows = await executor.selectRows<PostingListRow>(
    `SELECT term.value ->> 'expression' AS expression, term.value ->> 'isRanked' AS isRanked,
       bitmap_verse_count AS bitmapVerseCount, coalesce(bytes, ${VERSE_INDEXES_SQL}) AS postings
     FROM json_each(?) AS term
     LEFT JOIN precomputed_terms ON precomputed_terms.expression = term.value ->> 'expression'
     LEFT JOIN precomputed_blobs ON precomputed_blobs.id = blob_id`,
    [JSON.stringify(uniqBy(terms, (term) => term.expression))],
  );
  return new Map(rows.map((row) => [row.expression, parsePostingListRow(row, verseIds.length)]));
}

function parsePostingListRow({ postings, bitmapVerseCount, isRanked }: PostingListRow, capacity: number): PostingList {
  if (typeof postings !== 'string' && bitmapVerseCount !== null) {
    const verseSet = TypedFastBitSet.fromWords(parseUint32Blob(postings));
    return { verseSet, verseCount: bitmapVerseCount, ranking: null };
  }
  const verseIndexes = typeof postings === 'string' ? new Uint16Array(JSON.parse(postings)) : parseUint16Blob(postings);
  return {
    verseSet: createVerseSet(capacity, verseIndexes),
    verseCount: verseIndexes.length,
    ranking: isRanked ? verseIndexes : null,
  };
}
