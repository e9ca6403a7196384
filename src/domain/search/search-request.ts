import { BOOKS, type Testament } from '../books';
import { splitTokens } from './normalizer';

export type TestamentFilter = Testament | 'ALL';

export interface SearchFilter {
  testament: TestamentFilter;
  /** Overrides `testament`. */
  bookId: number | null;
}

export type SortOrder = 'bestMatch' | 'bibleOrder';

export interface SearchRequest extends SearchFilter {
  query: string;
  sortOrder: SortOrder;
}

/** Only a `valid` query is run. */
export type QueryStatus = 'empty' | 'tooShort' | 'tooLong' | 'valid';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 300;

export const NO_SEARCH_FILTER: SearchFilter = { testament: 'ALL', bookId: null };

export function getQueryStatus(query: string): QueryStatus {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return 'empty';
  if (trimmedQuery.length > MAX_QUERY_LENGTH) return 'tooLong';

  // Punctuation does not lengthen "a". A query of symbols alone is run, and matches nothing.
  const countedText = splitTokens(trimmedQuery).join('') || trimmedQuery;
  return [...countedText].length < MIN_QUERY_LENGTH ? 'tooShort' : 'valid';
}

/** Returns the ids of the books that pass the filter, in canonical order. */
export function listFilteredBookIds({ testament, bookId }: SearchFilter): number[] {
  if (bookId !== null) return [bookId];
  return BOOKS.filter((book) => testament === 'ALL' || book.testament === testament).map((book) => book.id);
}
