import type { AnalyzedQuery } from './analyzed-query';
import type { HighlightTarget } from './highlights';
import type { SearchRequest } from './search-request';
import type { Snippet } from './snippet';

/** Best match order stops here. Bible order has no limit. */
export const MAX_RANKED_MATCH_COUNT = 500;

/** Similar verses and corrections are suggested when a search has fewer matches than this. */
export const SUGGESTION_MATCH_THRESHOLD = 10;

export const MAX_SUGGESTION_COUNT = 10;

export interface SearchMatches {
  request: SearchRequest;
  analyzedQuery: AnalyzedQuery;
  /** The number of matches that pass the filter. It can exceed the length of `verseIds`. */
  totalCount: number;
  /** The number of matches in each book, at index `bookId - 1`. It ignores the filter. */
  bookCounts: readonly number[];
  /** The matches in the requested order. */
  verseIds: readonly number[];
  highlightTargets: readonly HighlightTarget[];
}

export interface VerseResult {
  verseId: number;
  snippet: Snippet;
  /** True when `snippet` is the title of the verse's psalm. */
  isPsalmTitle?: boolean;
}

/** The words that the ASV uses in place of `typedWord`, each with the query that results from the replacement. */
export interface WordAlternatives {
  typedWord: string;
  replacements: { word: string; query: string }[];
}

export interface SearchSuggestions {
  /** Verses that resemble the query, best first. None of them is a match. */
  verses: VerseResult[];
  /** The query with its misspelled words corrected. */
  correctedQuery: string | null;
  wordAlternatives: WordAlternatives[];
}

/** True when the suggestions follow a short list of matches. Otherwise they are above the list, or there is no list. */
export function hasTrailingSuggestions({ totalCount }: SearchMatches): boolean {
  return totalCount > 0 && totalCount < SUGGESTION_MATCH_THRESHOLD;
}

/** True when `totalCount` exceeds the number of verses that the sort order lists. */
export function isCapped({ totalCount, verseIds }: SearchMatches): boolean {
  return totalCount > verseIds.length;
}
