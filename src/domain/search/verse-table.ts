import { TypedFastBitSet } from 'typedfastbitset';

import { BOOKS } from '../books';
import { encodeVerseId } from '../verse-id';
import { listFilteredBookIds, type SearchFilter } from './search-request';

/** A verse's index is its position in canonical order, from 0. Unlike ids, indexes are dense enough for a bit set. */
export interface VerseTable {
  verseIds: Uint32Array;
  /** Every verse index, with short and well-known verses first. */
  defaultRanking: Uint16Array;
  /** The index of the first verse of each book, at `bookId - 1`, followed by the number of verses. */
  bookOffsets: readonly number[];
}

const BITS_PER_WORD = 32;

/** `verseIds` lists every verse in canonical order. */
export function createVerseTable(verseIds: Uint32Array, defaultRanking: Uint16Array): VerseTable {
  const bookOffsets: number[] = [];
  for (const book of BOOKS) {
    const firstVerseId = encodeVerseId({ bookId: book.id, chapter: 1, verse: 1 });
    bookOffsets.push(verseIds.indexOf(firstVerseId, bookOffsets.at(-1)));
  }
  return { verseIds, defaultRanking, bookOffsets: [...bookOffsets, verseIds.length] };
}

export function getVerseId({ verseIds }: VerseTable, verseIndex: number): number {
  const verseId = verseIds[verseIndex];
  if (verseId === undefined)
    throw new RangeError(`verseIndex must be below ${verseIds.length}, received ${verseIndex}`);
  return verseId;
}

/** Returns an empty set that can hold every verse without growing. */
export function createVerseSet({ verseIds }: VerseTable): TypedFastBitSet {
  return TypedFastBitSet.fromWords(new Uint32Array(Math.ceil(verseIds.length / BITS_PER_WORD)));
}

/** Returns the indexes of the verses that pass `filter`. */
export function createFilterSet(verseTable: VerseTable, filter: SearchFilter): TypedFastBitSet {
  const { bookOffsets } = verseTable;
  const verseSet = createVerseSet(verseTable);
  for (const bookId of listFilteredBookIds(filter)) {
    verseSet.addRange(bookOffsets[bookId - 1] ?? 0, bookOffsets[bookId] ?? 0);
  }
  return verseSet;
}

/** Returns the number of members of `verseSet` in each book, at index `bookId - 1`. */
export function countVersesByBook({ bookOffsets }: VerseTable, verseSet: TypedFastBitSet): number[] {
  return BOOKS.map((book) => countRange(verseSet, bookOffsets[book.id - 1] ?? 0, bookOffsets[book.id] ?? 0));
}

/** Counts the members from `start` up to the exclusive `end`: those of the words in between, corrected at both ends. */
function countRange(verseSet: TypedFastBitSet, start: number, end: number): number {
  const words = verseSet.words.subarray(Math.floor(start / BITS_PER_WORD), Math.floor(end / BITS_PER_WORD));
  return TypedFastBitSet.fromWords(words).size() - countLowerBits(verseSet, start) + countLowerBits(verseSet, end);
}

/** Counts the members below `position` in the word that holds it. */
function countLowerBits(verseSet: TypedFastBitSet, position: number): number {
  let count = 0;
  for (let verseIndex = position - (position % BITS_PER_WORD); verseIndex < position; verseIndex++) {
    if (verseSet.has(verseIndex)) count++;
  }
  return count;
}
