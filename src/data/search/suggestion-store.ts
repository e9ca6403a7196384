import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';

import { loadLexicon } from './lexicon-store';
import { findMatches, listVerseResults } from './match-store';
import { listSimilarVerseIds } from './similar-verse-store';
import { checkSpelling } from './spelling-store';
import { parseReference } from '../../domain/reference-parser';
import type { AnalyzedQuery } from '../../domain/search/analyzed-query';
import { createHighlightTargets } from '../../domain/search/highlights';
import { listWordAlternatives, replaceWords } from '../../domain/search/query-rewriting';
import { getQueryStatus } from '../../domain/search/search-request';
import {
  MAX_SUGGESTION_COUNT,
  SUGGESTION_MATCH_THRESHOLD,
  type SearchMatches,
  type SearchSuggestions,
  type VerseResult,
} from '../../domain/search/search-result';
import { listHighlightedLemmas } from '../../domain/search/suggestion-features';
import type { SqlExecutor } from '../../services/database';

const NO_SUGGESTIONS: SearchSuggestions = { verses: [], correctedQuery: null, wordAlternatives: [] };

/** Finds what to offer beside `matches`: the ASV's own words and, with few matches, a correction and similar verses. */
export async function findSuggestions(executor: SqlExecutor, matches: SearchMatches): Promise<SearchSuggestions> {
  const { request, analyzedQuery: typedQuery } = matches;
  if (getQueryStatus(request.query) !== 'valid' || parseReference(request.query)) return NO_SUGGESTIONS;

  if (matches.totalCount >= SUGGESTION_MATCH_THRESHOLD) {
    return { ...NO_SUGGESTIONS, wordAlternatives: listWordAlternatives(typedQuery) };
  }

  const { corrections, isNonsense } = await checkSpelling(executor, typedQuery);
  if (isNonsense) return NO_SUGGESTIONS;

  const correctedText = replaceWords(typedQuery.text, corrections);
  const isCorrected = correctedText !== typedQuery.text;
  const correctedMatches = isCorrected
    ? await findMatches(executor, { ...request, query: correctedText, sortOrder: 'bestMatch' })
    : null;
  const intendedQuery = correctedMatches?.analyzedQuery ?? typedQuery;
  const similarVerseIds = await listSimilarVerseIds(executor, intendedQuery, request);
  const verseIds = difference(uniq([...(correctedMatches?.verseIds ?? []), ...similarVerseIds]), matches.verseIds);

  // A query that matches in some book is half-typed, not misspelled.
  const isMisspelled = isCorrected && matches.bookCounts.every((count) => count === 0);
  return {
    verses: await listSuggestedVerses(executor, verseIds.slice(0, MAX_SUGGESTION_COUNT), intendedQuery),
    correctedQuery: isMisspelled && verseIds.length > 0 ? correctedText : null,
    wordAlternatives: listWordAlternatives(intendedQuery),
  };
}

async function listSuggestedVerses(
  executor: SqlExecutor,
  verseIds: readonly number[],
  query: AnalyzedQuery,
): Promise<VerseResult[]> {
  if (verseIds.length === 0) return [];
  const highlightedWords = await loadLexicon(executor, listHighlightedLemmas(query));
  const spellings = [...highlightedWords.values()].flatMap((entry) => entry.spellings);
  return listVerseResults(executor, verseIds, createHighlightTargets(spellings));
}
