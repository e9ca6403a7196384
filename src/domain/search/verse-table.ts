import type { TypedFastBitSet } from 'typedfastbitset';

import { BOOKS } from '../books';
import { encodeVerseId } from '../verse-id';
import { listFilteredBookIds, type SearchFilter } from './search-request';
import { countMembers, createVerseSet, filterRanking } from './verse-set';

/** A verse's index is its position in canonical order, from 0. Unlike ids, indexes are dense enough for a bit set. */
export interface VerseTable {
  verseIds: Uint32Array;
  /** Every verse index, with short and well-known verses first. */
  defaultRanking: Uint16Array;
  /** The position of each verse in `defaultRanking`, by verse index. */
  defaultRanks: Uint16Array;
  /** The index of the first verse of each book, at `bookId - 1`, followed by the number of verses. */
  bookOffsets: readonly number[];
}

/** Sorting a set of up to this many verses is faster than searching the default ranking for its members. */
const MAX_SORTED_VERSE_COUNT = 1200;

/** `verseIds` lists every verse in canonical order. */
export function createVerseTable(columns: Omit<VerseTable, 'bookOffsets'>): VerseTable {
  const { verseIds } = columns;
  const bookOffsets: number[] = [];
  for (const book of BOOKS) {
    const firstVerseId = encodeVerseId({ bookId: book.id, chapter: 1, verse: 1 });
    bookOffsets.push(verseIds.indexOf(firstVerseId, bookOffsets.at(-1)));
  }
  return { ...columns, bookOffsets: [...bookOffsets, verseIds.length] };
}

export function getVerseId({ verseIds }: VerseTable, verseIndex: number): number {
  const verseId = verseIds[verseIndex];
  if (verseId === undefined)
    throw new RangeError(`verseIndex must be below ${verseIds.length}, received ${verseIndex}`);
  return verseId;
}

/** Returns the indexes of the verses that pass `filter`. */
export function createFilterSet({ verseIds, bookOffsets }: VerseTable, filter: SearchFilter): TypedFastBitSet {
  const verseSet = createVerseSet(verseIds.length);
  for (const bookId of listFilteredBookIds(filter)) {
    verseSet.addRange(bookOffsets[bookId - 1] ?? 0, bookOffsets[bookId] ?? 0);
  }
  return verseSet;
}

/** Returns the number of members of `verseSet` in each book, at index `bookId - 1`. */
export function countVersesByBook({ bookOffsets }: VerseTable, verseSet: TypedFastBitSet): number[] {
  return BOOKS.map((book) => countMembers(verseSet, bookOffsets[book.id - 1] ?? 0, bookOffsets[book.id] ?? 0));
}

/** Returns the first `limit` members of `verseSet` in the default ranking. */
export function listInDefaultRanking(verseTable: VerseTable, verseSet: TypedFastBitSet, limit: number): number[] {
  const { verseIds, defaultRanking, defaultRanks } = verseTable;
  if (countMembers(verseSet, 0, verseIds.length) > MAX_SORTED_VERSE_COUNT) {
    return filterRanking(defaultRanking, verseSet, limit);
  }
  const ranks: number[] = [];
  verseSet.forEach((verseIndex) => ranks.push(defaultRanks[verseIndex] ?? 0));
  return Array.from(new Uint16Array(ranks).sort().subarray(0, limit), (rank) => defaultRanking[rank] ?? 0);
}
