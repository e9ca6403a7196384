import { listIncludedEntries, type AnalyzedQuery } from '../../domain/search/analyzed-query';
import { createWordingTerm } from '../../domain/search/index-term';
import { listFilteredBookIds, type SearchFilter } from '../../domain/search/search-request';
import { decodeVerseId } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';

const MIN_QUOTED_WORD_COUNT = 3;

/** Every verse in the list of well-known passages has at least this popularity. */
const MIN_WELL_KNOWN_POPULARITY = 60;

/** Returns the well-known verses whose KJV or WEB wording has the words of `query` side by side, best known first. */
export async function listQuotedVerseIds(
  executor: SqlExecutor,
  query: AnalyzedQuery,
  filter: SearchFilter,
): Promise<number[]> {
  const lemmas = listIncludedEntries(query).map(({ lemma }) => lemma);
  const hasOnlyPlainWords = query.terms.every(({ kind, operator }) => kind === 'word' && operator === 'and');
  if (lemmas.length < MIN_QUOTED_WORD_COUNT || !hasOnlyPlainWords) return [];

  const rows = await executor.selectRows<{ verseId: number }>(
    `SELECT verse_id AS verseId FROM lemmas_fts(?) CROSS JOIN search_verses ON verse_index = lemmas_fts.rowid
     WHERE popularity >= ? ORDER BY popularity DESC, verse_index`,
    [createWordingTerm(lemmas).expression, MIN_WELL_KNOWN_POPULARITY],
  );
  const bookIds = listFilteredBookIds(filter);
  return rows.map(({ verseId }) => verseId).filter((verseId) => bookIds.includes(decodeVerseId(verseId).bookId));
}
