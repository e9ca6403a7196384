import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { zip } from 'es-toolkit/array/zip';
import type { TypedFastBitSet } from 'typedfastbitset';

import type { IndexTerm } from './index-term';
import { listClauseTerms, type Clause, type MatchPlan } from './match-plan';
import {
  getPostingList,
  intersectSets,
  uniteSets,
  uniteTerms,
  type PostingList,
  type PostingLists,
} from './posting-list';

/** Returns the verses that satisfy every required clause and no excluded clause. */
export function findMatchSet(plan: MatchPlan, postingLists: PostingLists): TypedFastBitSet {
  const clauseSets = plan.requiredClauses.map((clause) => uniteTerms(listClauseTerms(clause), postingLists));
  const excludedSet = uniteTerms(plan.excludedClauses.flatMap(listClauseTerms), postingLists);
  return intersectSets(clauseSets).difference(excludedSet);
}

/**
 * Returns the best `limit` members of `matchSet`, tier by tier. Within a tier, verses keep the index rank of the rarest
 * clause, which is the clause with the most weight in BM25.
 */
export function rankMatches(
  matchSet: TypedFastBitSet,
  plan: MatchPlan,
  postingLists: PostingLists,
  limit: number,
): number[] {
  const rarestClause = minBy(plan.requiredClauses, (clause) =>
    uniteTerms(listClauseTerms(clause), postingLists).size(),
  );
  if (!rarestClause) return [];

  // The tiers that fit share one pass over the ranking, which can list every verse.
  const { fittingTiers, overflowTier } = splitAtLimit(splitIntoTiers(matchSet, plan, postingLists), limit);
  const fittingVerses = listBestVerses(uniteSets(fittingTiers), rarestClause, postingLists, limit);
  const rankedVerses = fittingTiers.flatMap((tier) => fittingVerses.filter((verseIndex) => tier.has(verseIndex)));
  if (!overflowTier) return rankedVerses;
  return rankedVerses.concat(listBestVerses(overflowTier, rarestClause, postingLists, limit - rankedVerses.length));
}

/** Partitions `matchSet`, best tier first: by typed order, then by whole words, then by typed forms. */
function splitIntoTiers(matchSet: TypedFastBitSet, plan: MatchPlan, postingLists: PostingLists): TypedFastBitSet[] {
  const prefixClauses = plan.requiredClauses.filter((clause) => clause.completionTerms.length > 0);
  const preferredSets = [
    ...plan.typedOrderTerms.map((term) => getPostingList(term, postingLists).verseSet),
    intersectSets(prefixClauses.map((clause) => uniteTerms(clause.wholeWordTerms, postingLists))),
    intersectSets(plan.typedFormTerms.map((term) => getPostingList(term, postingLists).verseSet)),
  ];
  let tiers = [matchSet];
  for (const preferredSet of preferredSets.filter((verseSet) => !verseSet.isEmpty())) {
    tiers = tiers
      .flatMap((tier) => [tier.new_intersection(preferredSet), tier.new_difference(preferredSet)])
      .filter((tier) => !tier.isEmpty());
  }
  return tiers;
}

/** Returns the leading tiers that hold at most `limit` verses together, and the tier after them. */
function splitAtLimit(
  tiers: readonly TypedFastBitSet[],
  limit: number,
): { fittingTiers: TypedFastBitSet[]; overflowTier: TypedFastBitSet | null } {
  const fittingTiers: TypedFastBitSet[] = [];
  let verseCount = 0;
  for (const tier of tiers) {
    verseCount += tier.size();
    if (verseCount > limit) return { fittingTiers, overflowTier: tier };
    fittingTiers.push(tier);
  }
  return { fittingTiers, overflowTier: null };
}

/** Returns up to `limit` members of `verseSet` in the rank order of `clause`: whole words, then completions. */
function listBestVerses(
  verseSet: TypedFastBitSet,
  clause: Clause,
  postingLists: PostingLists,
  limit: number,
): number[] {
  const verseCount = Math.min(limit, verseSet.size());
  const wholeWordVerses = interleaveRankings(verseSet, clause.wholeWordTerms, postingLists, verseCount);
  if (wholeWordVerses.length === verseCount) return wholeWordVerses;

  const completionSet = verseSet.new_difference(uniteTerms(clause.wholeWordTerms, postingLists));
  const completionCount = verseCount - wholeWordVerses.length;
  return wholeWordVerses.concat(
    interleaveRankings(completionSet, clause.completionTerms, postingLists, completionCount),
  );
}

/** Returns up to `limit` members of `verseSet`. The `terms` take turns, so each side of an `OR` appears near the top. */
function interleaveRankings(
  verseSet: TypedFastBitSet,
  terms: readonly IndexTerm[],
  postingLists: PostingLists,
  limit: number,
): number[] {
  const rankings = terms.map((term) => filterRanking(getPostingList(term, postingLists), verseSet, limit));
  if (rankings.length <= 1) return rankings[0] ?? [];
  const verseIndexes = zip(...rankings)
    .flat()
    .filter((verseIndex) => verseIndex !== undefined);
  return uniq(verseIndexes).slice(0, limit);
}

/** Returns the first `limit` verses of `postingList` that are in `verseSet`. */
function filterRanking(postingList: PostingList, verseSet: TypedFastBitSet, limit: number): number[] {
  const { rankedVerseIndexes } = postingList;
  const sharedSet = verseSet.new_intersection(postingList.verseSet);
  const verseCount = Math.min(limit, sharedSet.size());
  const verseIndexes: number[] = [];
  for (let rank = 0; rank < rankedVerseIndexes.length && verseIndexes.length < verseCount; rank++) {
    const verseIndex = rankedVerseIndexes[rank];
    if (verseIndex !== undefined && sharedSet.has(verseIndex)) verseIndexes.push(verseIndex);
  }
  return verseIndexes;
}
