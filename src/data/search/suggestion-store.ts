import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';

import { loadLexicon } from './lexicon-store';
import { findMatches, listVerseResults } from './match-store';
import { listPsalmTitleResults } from './psalm-title-store';
import { listQuotedVerseIds } from './quotation-store';
import { listSimilarVerseIds } from './similar-verse-store';
import { checkSpelling } from './spelling-store';
import type { AnalyzedQuery } from '../../domain/search/analyzed-query';
import { createHighlightTargets } from '../../domain/search/highlights';
import { findNamedPassage } from '../../domain/search/passage-names';
import { findCitation, parseTypedReference, type Citation } from '../../domain/search/query-reference';
import { listWordAlternatives, replaceWords } from '../../domain/search/query-rewriting';
import { getQueryStatus, type SearchFilter } from '../../domain/search/search-request';
import {
  MAX_RANKED_MATCH_COUNT,
  MAX_SUGGESTION_COUNT,
  SUGGESTION_MATCH_THRESHOLD,
  type SearchMatches,
  type SearchSuggestions,
  type VerseResult,
} from '../../domain/search/search-result';
import { listHighlightedLemmas } from '../../domain/search/suggestion-features';
import { containsVerse, type VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';

const NO_SUGGESTIONS: SearchSuggestions = { verses: [], correctedQuery: null, wordAlternatives: [] };

/** Beside many matches, only a few well-known verses are suggested. */
const MAX_QUOTED_VERSE_COUNT = 3;

/** Finds what to offer beside `matches`: other verses, a spelling correction, and the ASV's own words. */
export async function findSuggestions(executor: SqlExecutor, matches: SearchMatches): Promise<SearchSuggestions> {
  const { query } = matches.request;
  if (getQueryStatus(query) !== 'valid' || parseTypedReference(query)) return NO_SUGGESTIONS;

  const citation = findCitation(query);
  if (citation) return { ...NO_SUGGESTIONS, verses: await listCitedResults(executor, citation, matches.request) };
  return matches.totalCount < SUGGESTION_MATCH_THRESHOLD
    ? suggestBesideFewMatches(executor, matches)
    : suggestBesideManyMatches(executor, matches);
}

/** Returns the verses of the cited passage that match the other words. A single verse is already on its card. */
async function listCitedResults(
  executor: SqlExecutor,
  { range, otherText }: Citation,
  filter: SearchFilter,
): Promise<VerseResult[]> {
  if (range.startVerseId === range.endVerseId) return [];
  const matches = await findMatches(executor, { ...filter, query: otherText, sortOrder: 'bibleOrder' });
  const verseIds = matches.verseIds.filter((verseId) => containsVerse(range, verseId));
  return listVerseResults(executor, verseIds.slice(0, MAX_SUGGESTION_COUNT), matches.highlightTargets);
}

async function suggestBesideManyMatches(executor: SqlExecutor, matches: SearchMatches): Promise<SearchSuggestions> {
  const { request, analyzedQuery, totalCount } = matches;
  // Past the cap, `matches.verseIds` cannot tell whether a verse is a match.
  const quotedVerseIds =
    totalCount <= MAX_RANKED_MATCH_COUNT ? await listQuotedVerseIds(executor, analyzedQuery, request) : [];
  const verseIds = difference(quotedVerseIds, matches.verseIds).slice(0, MAX_QUOTED_VERSE_COUNT);
  return {
    verses: await listSuggestedVerses(executor, verseIds, analyzedQuery),
    correctedQuery: null,
    wordAlternatives: listWordAlternatives(analyzedQuery),
  };
}

async function suggestBesideFewMatches(executor: SqlExecutor, matches: SearchMatches): Promise<SearchSuggestions> {
  const { request, analyzedQuery: typedQuery } = matches;
  const { corrections, isNonsense } = await checkSpelling(executor, typedQuery);
  if (isNonsense) return NO_SUGGESTIONS;

  const correctedText = replaceWords(typedQuery.text, corrections);
  const isCorrected = correctedText !== typedQuery.text;
  // A query that matches in some book is half-typed, not misspelled.
  const isMisspelled = isCorrected && matches.bookCounts.every((count) => count === 0);
  if (isMisspelled && parseTypedReference(correctedText)) return { ...NO_SUGGESTIONS, correctedQuery: correctedText };

  const correctedMatches = isCorrected
    ? await findMatches(executor, { ...request, query: correctedText, sortOrder: 'bestMatch' })
    : null;
  const verses = await listClosestVerses(executor, correctedMatches ?? matches, matches.verseIds);
  const namedPassage = findNamedPassage(correctedText);
  return {
    verses: namedPassage?.kind === 'passage' ? filterByRanges(verses, namedPassage.ranges) : verses,
    correctedQuery: isMisspelled && (verses.length > 0 || namedPassage) ? correctedText : null,
    wordAlternatives: listWordAlternatives(correctedMatches?.analyzedQuery ?? typedQuery),
  };
}

/** Returns the intended query's matches, then its psalm titles, then its similar verses, without `listedVerseIds`. */
async function listClosestVerses(
  executor: SqlExecutor,
  { request, analyzedQuery, verseIds: matchIds }: SearchMatches,
  listedVerseIds: readonly number[],
): Promise<VerseResult[]> {
  const titleResults = await listPsalmTitleResults(executor, analyzedQuery, request);
  const titleVerseIds = titleResults.map(({ verseId }) => verseId);
  const similarVerseIds = await listSimilarVerseIds(executor, analyzedQuery, request);
  const verseIds = difference(uniq([...matchIds, ...titleVerseIds, ...similarVerseIds]), listedVerseIds);

  const verses = await listSuggestedVerses(executor, verseIds.slice(0, MAX_SUGGESTION_COUNT), analyzedQuery);
  return verses.map((verse) => titleResults.find(({ verseId }) => verseId === verse.verseId) ?? verse);
}

/** Outside a named passage, a verse with the words of its name is a coincidence: "golden rule". */
function filterByRanges(verses: readonly VerseResult[], ranges: readonly VerseRange[]): VerseResult[] {
  return verses.filter(({ verseId }) => ranges.some((range) => containsVerse(range, verseId)));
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
