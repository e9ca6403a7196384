import { SUGGESTION_MATCH_THRESHOLD, type SearchMatches } from '../../../domain/search/search-result';

/** True when the other queries to try follow a short list of matches. Otherwise they are above the list. */
export function hasFewMatches({ totalCount }: SearchMatches): boolean {
  return totalCount > 0 && totalCount < SUGGESTION_MATCH_THRESHOLD;
}

/** True when `totalCount` exceeds the number of verses that the sort order lists. */
export function isCapped({ totalCount, verseIds }: SearchMatches): boolean {
  return totalCount > verseIds.length;
}
