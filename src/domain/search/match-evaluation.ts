import type { TypedFastBitSet } from 'typedfastbitset';

import { listClauseTerms, type MatchPlan } from './match-plan';
import { uniteTerms, type PostingLists } from './posting-list';
import { intersectSets } from './verse-set';

/** Returns the verses that satisfy every required clause and no excluded clause. */
export function findMatchSet(plan: MatchPlan, postingLists: PostingLists): TypedFastBitSet {
  const clauseSets = plan.requiredClauses.map((clause) => uniteTerms(listClauseTerms(clause), postingLists));
  const excludedSet = uniteTerms(plan.excludedClauses.flatMap(listClauseTerms), postingLists);
  return intersectSets(clauseSets).difference(excludedSet);
}
