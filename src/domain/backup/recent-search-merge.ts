import { sortBy } from 'es-toolkit/array/sortBy';

import type { RecentSearchRecord } from './user-records';
import { MAX_RECENT_SEARCH_COUNT } from '../recent-search';

/** Returns the newest distinct searches of both lists. The arguments and the result are ordered oldest first. */
export function mergeRecentSearches(
  localSearches: readonly RecentSearchRecord[],
  incomingSearches: readonly RecentSearchRecord[],
): RecentSearchRecord[] {
  // The sort is stable, so a local search has priority over an incoming one with the same time.
  const newestFirstSearches = sortBy([...incomingSearches, ...localSearches], ['createdAt']).reverse();
  const distinctSearches: RecentSearchRecord[] = [];
  for (const search of newestFirstSearches) {
    if (distinctSearches.length === MAX_RECENT_SEARCH_COUNT) break;
    if (!distinctSearches.some((newerSearch) => isSameSearch(newerSearch, search))) distinctSearches.unshift(search);
  }
  return distinctSearches;
}

/** Mirrors the two unique indexes of `recent_searches`. */
function isSameSearch(left: RecentSearchRecord, right: RecentSearchRecord): boolean {
  const hasSameFilters = left.testament === right.testament && left.bookId === right.bookId;
  return left.id === right.id || (hasSameFilters && foldAsciiCase(left.query) === foldAsciiCase(right.query));
}

/** SQLite's NOCASE collation folds only ASCII letters. */
function foldAsciiCase(text: string): string {
  return text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
}
