import type { TypedFastBitSet } from 'typedfastbitset';

import { analyzeQuery, loadLexicon, type AnalyzedQuery } from './lexicon-store';
import { listVerseResults } from './match-store';
import { loadPostingLists } from './posting-list-store';
import { correctQuery } from './spelling-store';
import { getVerseTable } from './verse-table-store';
import { parseReference } from '../../domain/reference-parser';
import { getEntry } from '../../domain/search/lexicon';
import { buildMatchPlan, listClauseTerms } from '../../domain/search/match-plan';
import { uniteTerms } from '../../domain/search/posting-list';
import { listIncludedWords } from '../../domain/search/query-parser';
import { listWordAlternatives } from '../../domain/search/query-rewriting';
import { getQueryStatus } from '../../domain/search/search-request';
import {
  SUGGESTION_MATCH_THRESHOLD,
  type SearchMatches,
  type SearchSuggestions,
  type VerseResult,
} from '../../domain/search/search-result';
import { buildHighlightPattern } from '../../domain/search/snippet';
import { listExpressions, listFeatures, listHighlightedLemmas } from '../../domain/search/suggestion-features';
import {
  findCandidates,
  rankCandidates,
  type Candidate,
  type VerseStatistics,
} from '../../domain/search/suggestion-scoring';
import { createFilterSet, getVerseId } from '../../domain/search/verse-table';
import type { SqlExecutor } from '../../services/database';

const NO_SUGGESTIONS: SearchSuggestions = { verses: [], correctedQuery: null, wordAlternatives: [] };

/** Finds what to offer beside `matches`: a corrected query, the ASV's own words and, with few matches, similar verses. */
export async function findSuggestions(executor: SqlExecutor, matches: SearchMatches): Promise<SearchSuggestions> {
  const { query } = matches.request;
  if (getQueryStatus(query) !== 'valid' || parseReference(query)) return NO_SUGGESTIONS;

  // A query that matches in any book is spelled correctly, or is still being typed.
  const hasMatchInAnyBook = matches.bookCounts.some((count) => count > 0);
  const correctedQuery = hasMatchInAnyBook ? null : await correctQuery(executor, query);
  const intendedQuery = correctedQuery ?? query;
  const { terms, lexicon } = await analyzeQuery(executor, intendedQuery);
  const hasFewMatches = matches.totalCount < SUGGESTION_MATCH_THRESHOLD;
  return {
    verses: hasFewMatches ? await listSimilarVerses(executor, { terms, lexicon }, matches) : [],
    correctedQuery,
    wordAlternatives: listWordAlternatives(intendedQuery, listIncludedWords(terms), lexicon),
  };
}

async function listSimilarVerses(
  executor: SqlExecutor,
  { terms, lexicon }: AnalyzedQuery,
  matches: SearchMatches,
): Promise<VerseResult[]> {
  const verseTable = await getVerseTable(executor);
  const allowedSet = createFilterSet(verseTable, matches.request);
  allowedSet.difference(await findExcludedSet(executor, { terms, lexicon }));
  for (const verseId of matches.verseIds) allowedSet.remove(verseTable.verseIds.indexOf(verseId));

  const entries = listIncludedWords(terms).map(({ form }) => getEntry(lexicon, form));
  const features = listFeatures(entries);
  const verseIndexesByExpression = await loadVerseIndexLists(executor, listExpressions(features));
  const verseCount = verseTable.verseIds.length;
  const candidates = findCandidates(features, { verseIndexesByExpression, verseCount }, allowedSet);
  if (candidates.length === 0) return [];

  const verseIndexes = rankCandidates(await loadStatistics(executor, candidates));
  const verseIds = verseIndexes.map((verseIndex) => getVerseId(verseTable, verseIndex));
  const highlightedWords = await loadLexicon(executor, listHighlightedLemmas(entries));
  const spellings = [...highlightedWords.values()].flatMap((entry) => entry.spellings);
  return listVerseResults(executor, verseIds, buildHighlightPattern(spellings));
}

async function findExcludedSet(executor: SqlExecutor, { terms, lexicon }: AnalyzedQuery): Promise<TypedFastBitSet> {
  const excludedTerms = buildMatchPlan(terms, lexicon).excludedClauses.flatMap(listClauseTerms);
  return uniteTerms(excludedTerms, await loadPostingLists(executor, [], excludedTerms));
}

async function loadVerseIndexLists(
  executor: SqlExecutor,
  expressions: readonly string[],
): Promise<Map<string, number[]>> {
  const rows = await executor.selectRows<{ expression: string; verseIndexes: string }>(
    `SELECT requested.value AS expression,
       (SELECT json_group_array(rowid) FROM lemmas_fts(requested.value)) AS verseIndexes
     FROM json_each(?) AS requested`,
    [JSON.stringify(expressions)],
  );
  return new Map(rows.map(({ expression, verseIndexes }) => [expression, JSON.parse(verseIndexes)]));
}

function loadStatistics(
  executor: SqlExecutor,
  candidates: readonly Candidate[],
): Promise<(Candidate & VerseStatistics)[]> {
  return executor.selectRows(
    `SELECT verse_index AS verseIndex, candidate.value ->> 'score' AS score, word_count AS wordCount, popularity
     FROM json_each(?) AS candidate
     CROSS JOIN search_verses ON verse_index = candidate.value ->> 'verseIndex'`,
    [JSON.stringify(candidates)],
  );
}
