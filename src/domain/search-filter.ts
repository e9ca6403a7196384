import { sumBy } from 'es-toolkit/math/sumBy';

import { getBook, TESTAMENT_NAMES } from './books';
import { listFilteredBookIds, type SearchFilter } from './search/search-request';

/** Returns "John" or "New Testament", or undefined for the whole Bible. */
export function getFilterName({ testament, bookId }: SearchFilter): string | undefined {
  if (bookId !== null) return getBook(bookId).name;
  return testament === 'ALL' ? undefined : TESTAMENT_NAMES[testament];
}

/** Sums the `bookCounts`, indexed by `bookId - 1`, of the books that pass `filter`. */
export function countFilteredMatches(bookCounts: readonly number[], filter: SearchFilter): number {
  return sumBy(listFilteredBookIds(filter), (bookId) => bookCounts[bookId - 1] ?? 0);
}
