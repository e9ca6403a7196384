import { analyzeQuery } from './lexicon-store';
import { loadPostingLists } from './posting-list-store';
import { getVerseTable } from './verse-table-store';
import { createHighlightTargets, type HighlightTarget } from '../../domain/search/highlights';
import { findMatchSet } from '../../domain/search/match-evaluation';
import { buildMatchPlan, listPlanTerms } from '../../domain/search/match-plan';
import { rankMatches } from '../../domain/search/match-ranking';
import { getQueryStatus, type SearchRequest } from '../../domain/search/search-request';
import { MAX_RANKED_MATCH_COUNT, type SearchMatches, type VerseResult } from '../../domain/search/search-result';
import { buildSnippet } from '../../domain/search/snippet';
import { countVersesByBook, createFilterSet, getVerseId } from '../../domain/search/verse-table';
import { countFilteredMatches } from '../../domain/search-filter';
import type { SqlExecutor } from '../../services/database';
import { listVerses } from '../verses/verse-store';

export const SEARCH_PAGE_SIZE = 30;

/** Finds, counts and orders the matches in two statements. A query that is not `valid` has none. */
export async function findMatches(executor: SqlExecutor, request: SearchRequest): Promise<SearchMatches> {
  const verseTable = await getVerseTable(executor);
  const analyzedQuery = await analyzeQuery(executor, getQueryStatus(request.query) === 'valid' ? request.query : '');
  const plan = buildMatchPlan(analyzedQuery);
  const postingLists = await loadPostingLists(executor, listPlanTerms(plan));

  const unfilteredSet = findMatchSet(plan, postingLists);
  const bookCounts = countVersesByBook(verseTable, unfilteredSet);
  const matchSet = createFilterSet(verseTable, request).intersection(unfilteredSet);
  const verseIndexes =
    request.sortOrder === 'bibleOrder'
      ? matchSet.array()
      : rankMatches(matchSet, plan, { postingLists, verseTable }, MAX_RANKED_MATCH_COUNT);
  return {
    request,
    analyzedQuery,
    totalCount: countFilteredMatches(bookCounts, request),
    bookCounts,
    verseIds: verseIndexes.map((verseIndex) => getVerseId(verseTable, verseIndex)),
    highlightTargets: createHighlightTargets(plan.requiredClauses.flatMap((clause) => clause.spellings)),
  };
}

/** Loads the page of `matches` that starts at `offset`. */
export function listMatchPage(executor: SqlExecutor, matches: SearchMatches, offset: number): Promise<VerseResult[]> {
  const verseIds = matches.verseIds.slice(offset, offset + SEARCH_PAGE_SIZE);
  return listVerseResults(executor, verseIds, matches.highlightTargets);
}

export async function listVerseResults(
  executor: SqlExecutor,
  verseIds: readonly number[],
  highlightTargets: readonly HighlightTarget[],
): Promise<VerseResult[]> {
  if (verseIds.length === 0) return [];
  const verses = await listVerses(executor, verseIds);
  return verses.map(({ id, text }) => ({ verseId: id, snippet: buildSnippet(text, highlightTargets) }));
}
