import { TypedFastBitSet } from 'typedfastbitset';

// A verse set holds verse indexes. Hermes has no JIT compiler, so the loops here avoid a method call for each verse.
// JavaScript takes a shift count modulo 32, so `1 << verseIndex` is that verse's bit within its word.

const BITS_PER_WORD = 32;

/** Returns a set of `verseIndexes` that can hold `capacity` verses without growing. */
export function createVerseSet(capacity: number, verseIndexes: ArrayLike<number> = []): TypedFastBitSet {
  const words = new Uint32Array(Math.ceil(capacity / BITS_PER_WORD));
  for (let position = 0; position < verseIndexes.length; position++) {
    const verseIndex = verseIndexes[position] ?? 0;
    words[verseIndex >>> 5] = (words[verseIndex >>> 5] ?? 0) | (1 << verseIndex);
  }
  return TypedFastBitSet.fromWords(words);
}

export function uniteSets([firstSet, ...otherSets]: readonly TypedFastBitSet[]): TypedFastBitSet {
  const union = firstSet?.clone() ?? new TypedFastBitSet();
  for (const verseSet of otherSets) union.union(verseSet);
  return union;
}

/** Returns an empty set when there is no `firstSet`. */
export function intersectSets([firstSet, ...otherSets]: readonly TypedFastBitSet[]): TypedFastBitSet {
  const intersection = firstSet?.clone() ?? new TypedFastBitSet();
  for (const verseSet of otherSets) intersection.intersection(verseSet);
  return intersection;
}

/** Returns the first `limit` verse indexes of `ranking` that are in `verseSet`. */
export function filterRanking(ranking: Uint16Array, { words }: TypedFastBitSet, limit: number): number[] {
  const verseIndexes: number[] = [];
  for (let rank = 0; rank < ranking.length && verseIndexes.length < limit; rank++) {
    const verseIndex = ranking[rank] ?? 0;
    if ((words[verseIndex >>> 5] ?? 0) & (1 << verseIndex)) verseIndexes.push(verseIndex);
  }
  return verseIndexes;
}

/** Counts the members of `verseSet` from `start` up to the exclusive `end`. */
export function countMembers({ words }: TypedFastBitSet, start: number, end: number): number {
  const firstWordIndex = start >>> 5;
  const lastWordIndex = (end - 1) >>> 5;
  let count = 0;
  for (let wordIndex = firstWordIndex; wordIndex <= lastWordIndex; wordIndex++) {
    let word = words[wordIndex] ?? 0;
    if (wordIndex === firstWordIndex) word &= ~0 << start;
    if (wordIndex === lastWordIndex) word &= ~0 >>> -end;
    if (word !== 0) count += countBits(word);
  }
  return count;
}

/** The parallel population count of a 32-bit integer. */
function countBits(word: number): number {
  const pairCounts = word - ((word >>> 1) & 0x55555555);
  const nibbleCounts = (pairCounts & 0x33333333) + ((pairCounts >>> 2) & 0x33333333);
  return Math.imul((nibbleCounts + (nibbleCounts >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
