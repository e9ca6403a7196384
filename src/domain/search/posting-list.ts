import { TypedFastBitSet } from 'typedfastbitset';

import type { IndexTerm } from './index-term';

/** The indexes of the verses that have one `IndexTerm`. */
export interface PostingList {
  verseSet: TypedFastBitSet;
  /** Ordered by index rank, then canonically. It can also hold verses that are not in `verseSet`. */
  rankedVerseIndexes: ArrayLike<number>;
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
  const verseSet = new TypedFastBitSet();
  for (const term of terms) verseSet.union(getPostingList(term, postingLists).verseSet);
  return verseSet;
}
