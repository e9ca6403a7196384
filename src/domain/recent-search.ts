import type { SearchFilter } from './search/search-request';

export const MAX_RECENT_SEARCH_COUNT = 20;

/** What identifies a recent search, and what a tap on one restores. */
export interface SearchCriteria extends SearchFilter {
  query: string;
}

export interface NewRecentSearch extends SearchCriteria {
  resultCount: number;
  createdAt: number;
}

export interface RecentSearch extends NewRecentSearch {
  id: string;
}

/** True when the filters are equal and one query is a prefix of the other, as after typing or deleting at the end. */
export function isIncrementalEdit(previous: SearchCriteria, next: SearchCriteria): boolean {
  if (previous.testament !== next.testament || previous.bookId !== next.bookId) return false;
  const previousQuery = previous.query.toLowerCase();
  const nextQuery = next.query.toLowerCase();
  return nextQuery.startsWith(previousQuery) || previousQuery.startsWith(nextQuery);
}
