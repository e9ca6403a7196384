import type { TypedFastBitSet } from 'typedfastbitset';

import type { IndexTerm } from './index-term';
import { uniteSets } from './verse-set';

/** The indexes of the verses that have one `IndexTerm`. */
export interface PostingList {
  verseSet: TypedFastBitSet;
  verseCount: number;
  /** The members of `verseSet` by index rank, then canonically. Null for a term that takes the default ranking. */
  ranking: Uint16Array | null;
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
