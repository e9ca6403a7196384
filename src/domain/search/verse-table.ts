import { TypedFastBitSet } from 'typedfastbitset';

import { BOOKS } from '../books';
import { decodeVerseId } from '../verse-id';
import { listFilteredBookIds, type SearchFilter } from './search-request';

/** A verse's index is its position in canonical order, from 0. Unlike ids, indexes are dense enough for a bit set. */
export interface VerseTable {
  verseIds: Uint32Array;
  /** The index of the first verse of each book, at `bookId - 1`, followed by the number of verses. */
  bookOffsets: readonly number[];
}

/** `verseIds` lists every verse in canonical order. */
export function createVerseTable(verseIds: readonly number[]): VerseTable {
  const bookOffsets: number[] = [];
  verseIds.forEach((verseId, verseIndex) => {
    if (decodeVerseId(verseId).bookId > bookOffsets.length) bookOffsets.push(verseIndex);
  });
  return { verseIds: new Uint32Array(verseIds), bookOffsets: [...bookOffsets, verseIds.length] };
}

export function getVerseId({ verseIds }: VerseTable, verseIndex: number): number {
  const verseId = verseIds[verseIndex];
  if (verseId === undefined)
    throw new RangeError(`verseIndex must be below ${verseIds.length}, received ${verseIndex}`);
  return verseId;
}

/** Returns the indexes of the verses that pass `filter`. */
export function createFilterSet({ bookOffsets }: VerseTable, filter: SearchFilter): TypedFastBitSet {
  const verseSet = new TypedFastBitSet();
  for (const bookId of listFilteredBookIds(filter)) {
    verseSet.addRange(bookOffsets[bookId - 1] ?? 0, bookOffsets[bookId] ?? 0);
  }
  return verseSet;
}

/** Returns the number of members of `verseSet` in each book, at index `bookId - 1`. */
export function countVersesByBook({ bookOffsets }: VerseTable, verseSet: TypedFastBitSet): number[] {
  return BOOKS.map((book) => countRange(verseSet, bookOffsets[book.id - 1] ?? 0, bookOffsets[book.id] ?? 0));
}

const BITS_PER_WORD = 32;

/** Counts the members from `start` up to the exclusive `end`, and reads only the words that hold them. */
function countRange(verseSet: TypedFastBitSet, start: number, end: number): number {
  const skippedWordCount = Math.floor(start / BITS_PER_WORD);
  const skippedBitCount = skippedWordCount * BITS_PER_WORD;
  const rangeMask = new TypedFastBitSet();
  rangeMask.addRange(start - skippedBitCount, end - skippedBitCount);
  return rangeMask.intersection_size(TypedFastBitSet.fromWords(verseSet.words.subarray(skippedWordCount)));
}
