import { PSALMS_BOOK_ID } from '../../domain/books';
import { listIncludedEntries, type AnalyzedQuery } from '../../domain/search/analyzed-query';
import { isFunctionWord, isUbiquitousWord } from '../../domain/search/function-words';
import { createHighlightTargets } from '../../domain/search/highlights';
import { quotePhrase } from '../../domain/search/index-term';
import { listFilteredBookIds, type SearchFilter } from '../../domain/search/search-request';
import { MAX_SUGGESTION_COUNT, type VerseResult } from '../../domain/search/search-result';
import { buildSnippet } from '../../domain/search/snippet';
import { encodeVerseId } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';

/** Tells the reader that the text under the reference is not that of the verse. */
const TITLE_LABEL = 'Title: ';

/** Returns the first verse of each psalm whose title has the words of `query`, with the title as its text. */
export async function listPsalmTitleResults(
  executor: SqlExecutor,
  query: AnalyzedQuery,
  filter: SearchFilter,
): Promise<VerseResult[]> {
  const entries = listIncludedEntries(query).filter(({ lemma }) => !isUbiquitousWord(lemma));
  const contentEntries = entries.filter(({ lemma }) => !isFunctionWord(lemma));
  const isSearchable = contentEntries.length > 0 && entries.every(({ spellings }) => spellings.length > 0);
  const hasExclusion = query.terms.some(({ operator }) => operator === 'not');
  if (!isSearchable || hasExclusion || !listFilteredBookIds(filter).includes(PSALMS_BOOK_ID)) return [];

  const rows = await executor.selectRows<{ chapter: number; text: string }>(
    `SELECT chapter, text FROM psalm_titles_fts(?) CROSS JOIN psalm_titles ON chapter = psalm_titles_fts.rowid
     ORDER BY chapter LIMIT ?`,
    [entries.map(({ lemma }) => quotePhrase([lemma])).join(' '), MAX_SUGGESTION_COUNT],
  );
  const highlightTargets = createHighlightTargets(contentEntries.flatMap(({ spellings }) => spellings));
  return rows.map(({ chapter, text }) => ({
    verseId: encodeVerseId({ bookId: PSALMS_BOOK_ID, chapter, verse: 1 }),
    snippet: buildSnippet(TITLE_LABEL + text, highlightTargets),
    isPsalmTitle: true,
  }));
}
