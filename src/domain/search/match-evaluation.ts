import { minBy } from 'es-toolkit/array';
import { TypedFastBitSet } from 'typedfastbitset';

import { listClauseTerms, type Clause, type MatchPlan } from './match-plan';
import { getPostingList, uniteTerms, type PostingLists } from './posting-list';

/** Returns the verses that satisfy every required clause and no excluded clause. */
export function findMatchSet(plan: MatchPlan, postingLists: PostingLists): TypedFastBitSet {
  const clauseSets = plan.requiredClauses.map((clause) => uniteTerms(listClauseTerms(clause), postingLists));
  const excludedSet = uniteTerms(plan.excludedClauses.flatMap(listClauseTerms), postingLists);
  return intersectSets(clauseSets).difference(excludedSet);
}

/**
 * Returns the best `limit` members of `matchSet`. Within a tier, verses keep the index rank of the rarest clause,
 * which is the clause with the most weight in BM25.
 */
export function rankMatches(
  matchSet: TypedFastBitSet,
  plan: MatchPlan,
  postingLists: PostingLists,
  limit: number,
): number[] {
  const rarestClause = minBy(plan.requiredClauses, (clause) => countVerses(clause, postingLists));
  if (!rarestClause) return [];

  const rankedVerseIndexes: number[] = [];
  for (const tier of splitIntoTiers(matchSet, plan, postingLists)) {
    for (const terms of [rarestClause.wholeWordTerms, rarestClause.completionTerms]) {
      const rankings = terms.map((term) => getPostingList(term, postingLists).rankedVerseIndexes);
      rankedVerseIndexes.push(...removeBestVerses(tier, rankings, limit - rankedVerseIndexes.length));
    }
  }
  return rankedVerseIndexes;
}

/** Partitions `matchSet`, best tier first: by typed order, then by whole words, then by typed forms. */
function splitIntoTiers(matchSet: TypedFastBitSet, plan: MatchPlan, postingLists: PostingLists): TypedFastBitSet[] {
  const preferredSets = [
    ...plan.typedOrderTerms.map((term) => getPostingList(term, postingLists).verseSet),
    intersectSets(plan.requiredClauses.map((clause) => uniteTerms(clause.wholeWordTerms, postingLists))),
    intersectSets(plan.typedFormTerms.map((term) => getPostingList(term, postingLists).verseSet)),
  ];
  let tiers = [matchSet];
  for (const preferredSet of preferredSets) {
    tiers = tiers
      .flatMap((tier) => [tier.clone().intersection(preferredSet), tier.clone().difference(preferredSet)])
      .filter((tier) => !tier.isEmpty());
  }
  return tiers;
}

/** Removes up to `limit` verses from `tier` and returns them in rank order. Several `rankings` are interleaved. */
function removeBestVerses(tier: TypedFastBitSet, rankings: readonly ArrayLike<number>[], limit: number): number[] {
  const verseCount = Math.min(limit, tier.size());
  const rankCount = Math.max(0, ...rankings.map((ranking) => ranking.length));
  const verseIndexes: number[] = [];
  for (let rank = 0; rank < rankCount && verseIndexes.length < verseCount; rank++) {
    for (const ranking of rankings) {
      const verseIndex = ranking[rank];
      if (verseIndex === undefined || !tier.has(verseIndex)) continue;
      tier.remove(verseIndex);
      verseIndexes.push(verseIndex);
    }
  }
  return verseIndexes.slice(0, verseCount);
}

function countVerses(clause: Clause, postingLists: PostingLists): number {
  return uniteTerms(listClauseTerms(clause), postingLists).size();
}

/** Returns an empty set when `verseSets` is empty. */
function intersectSets([firstSet, ...otherSets]: readonly TypedFastBitSet[]): TypedFastBitSet {
  const intersection = firstSet?.clone() ?? new TypedFastBitSet();
  for (const verseSet of otherSets) intersection.intersection(verseSet);
  return intersection;
}
