import { TypedFastBitSet } from 'typedfastbitset';

import type { IndexTerm } from './index-term';

/** The indexes of the verses that have one `IndexTerm`. */
export interface PostingList {
  verseSet: TypedFastBitSet;
  /** Ordered by index rank, then canonically. It can also hold verses that are not in `verseSet`. */
  rankedVerseIndexes: Uint16Array;
}

/** Posting lists by `IndexTerm.expression`. */
export type PostingLists = ReadonlyMap<string, PostingList>;

export function getPostingList({ expression }: IndexTerm, postingLists: PostingLists): PostingList {
  const postingList = postingLists.get(expression);
  if (!postingList) throw new Error(`postingLists has no entry for the expression ${expression}`);
  return postingList;
}

/** Returns the verses that have any of `terms`. */
export function uniteTerms(terms: readonly IndexTerm[], postingLists: PostingLists): TypedFastBitSet {
  return uniteSets(terms.map((term) => getPostingList(term, postingLists).verseSet));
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
