import { uniqBy } from 'es-toolkit/array';
import { TypedFastBitSet } from 'typedfastbitset';

import type { IndexTerm } from '../../domain/search/index-term';
import type { PostingList, PostingLists } from '../../domain/search/posting-list';
import type { SqlExecutor } from '../../services/database';

interface PostingListRow {
  expression: string;
  /** 16-bit integers for a precomputed list, and a JSON array for any other. */
  verseIndexes: Uint8Array | string;
  /** The 32-bit words of the bit set. When it is present, `verseIndexes` ranks every verse. */
  bitmap: Uint8Array | null;
}

/** Selects the indexes of the verses that match `term.expression` in `term.fts_table`, as a JSON array. */
export const VERSE_INDEXES_SQL = `
  CASE term.fts_table
    WHEN 'verses_fts' THEN (
      SELECT json_group_array(verse_index)
      FROM verses_fts(term.expression) CROSS JOIN search_verses ON verse_id = verses_fts.rowid)
    ELSE (SELECT json_group_array(rowid) FROM lemmas_fts(term.expression))
  END`;

/** The same in rank order. FTS5's rank is a negative BM25 score, and a popularity of 100 doubles it. */
export const RANKED_VERSE_INDEXES_SQL = `
  CASE term.fts_table
    WHEN 'verses_fts' THEN (
      SELECT json_group_array(verse_index ORDER BY rank * (100 + popularity), verse_index)
      FROM verses_fts(term.expression) CROSS JOIN search_verses ON verse_id = verses_fts.rowid)
    ELSE (
      SELECT json_group_array(verse_index ORDER BY rank * (100 + popularity), verse_index)
      FROM lemmas_fts(term.expression) CROSS JOIN search_verses ON verse_index = lemmas_fts.rowid)
  END`;

/**
 * Loads the posting lists of `rankedTerms` and `unrankedTerms` in one statement. A frequent term is read from
 * `precomputed_terms`, and any other from FTS5. Ranking reads a term's postings twice, so `unrankedTerms` may skip it.
 */
export async function loadPostingLists(
  executor: SqlExecutor,
  rankedTerms: readonly IndexTerm[],
  unrankedTerms: readonly IndexTerm[],
): Promise<PostingLists> {
  const terms = [
    ...rankedTerms.map((term) => ({ ...term, isRanked: true })),
    ...unrankedTerms.map((term) => ({ ...term, isRanked: false })),
  ];
  if (terms.length === 0) return new Map();

  const rows = await executor.selectRows<PostingListRow>(
    `WITH term AS (
       SELECT value ->> 'table' AS fts_table, value ->> 'expression' AS expression, value ->> 'isRanked' AS is_ranked
       FROM json_each(?))
     SELECT term.expression, bitmap.bytes AS bitmap,
       CASE
         WHEN ranking_id IS NOT NULL THEN ranking.bytes
         WHEN is_ranked THEN ${RANKED_VERSE_INDEXES_SQL}
         ELSE ${VERSE_INDEXES_SQL}
       END AS verseIndexes
     FROM term
     LEFT JOIN precomputed_terms USING (expression)
     LEFT JOIN precomputed_blobs AS ranking ON ranking.id = ranking_id
     LEFT JOIN precomputed_blobs AS bitmap ON bitmap.id = bitmap_id`,
    [JSON.stringify(uniqBy(terms, (term) => term.expression))],
  );
  return new Map(rows.map((row) => [row.expression, parsePostingListRow(row)]));
}

function parsePostingListRow({ verseIndexes, bitmap }: PostingListRow): PostingList {
  const rankedVerseIndexes: number[] | Uint16Array =
    typeof verseIndexes === 'string' ? JSON.parse(verseIndexes) : new Uint16Array(copyBuffer(verseIndexes));
  const verseSet = bitmap
    ? TypedFastBitSet.fromWords(new Uint32Array(copyBuffer(bitmap)))
    : new TypedFastBitSet(rankedVerseIndexes);
  return { verseSet, rankedVerseIndexes };
}

/** A driver can return a BLOB as an unaligned view of a larger buffer. */
function copyBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}
