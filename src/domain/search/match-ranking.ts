import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { zip } from 'es-toolkit/array/zip';
import type { TypedFastBitSet } from 'typedfastbitset';

import type { IndexTerm } from './index-term';
import { listClauseTerms, type Clause, type MatchPlan } from './match-plan';
import { getPostingList, uniteTerms, type PostingLists } from './posting-list';
import { filterRanking, intersectSets } from './verse-set';
import { listInDefaultRanking, type VerseTable } from './verse-table';

interface RankingIndex {
  postingLists: PostingLists;
  verseTable: VerseTable;
}

/**
 * Returns the best `limit` members of `matchSet`, tier by tier. Within a tier, verses keep the index rank of the rarest
 * clause, which is the clause with the most weight in BM25.
 */
export function rankMatches(matchSet: TypedFastBitSet, plan: MatchPlan, index: RankingIndex, limit: number): number[] {
  const rarestClause = minBy(plan.requiredClauses, (clause) => estimateVerseCount(clause, index.postingLists));
  if (!rarestClause || matchSet.isEmpty()) return [];

  let verseIndexes: number[] = [];
  for (const tier of splitIntoTiers(matchSet, plan, index.postingLists)) {
    verseIndexes = verseIndexes.concat(listBestVerses(tier, rarestClause, index, limit - verseIndexes.length));
    if (verseIndexes.length === limit) break;
  }
  return verseIndexes;
}

/** The terms of a clause mostly overlap, so the largest one stands for their union. */
function estimateVerseCount(clause: Clause, postingLists: PostingLists): number {
  return Math.max(0, ...listClauseTerms(clause).map((term) => getPostingList(term, postingLists).verseCount));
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
  for (const preferredSet of preferredSets) {
    tiers = tiers.flatMap((tier) => splitTier(tier, preferredSet));
  }
  return tiers;
}

function splitTier(tier: TypedFastBitSet, preferredSet: TypedFastBitSet): TypedFastBitSet[] {
  if (!tier.intersects(preferredSet)) return [tier];
  const otherSet = tier.new_difference(preferredSet);
  return otherSet.isEmpty() ? [tier] : [tier.new_intersection(preferredSet), otherSet];
}

/** Returns up to `limit` members of `verseSet` in the rank order of `clause`: whole words, then completions. */
function listBestVerses(verseSet: TypedFastBitSet, clause: Clause, index: RankingIndex, limit: number): number[] {
  const wholeWordVerses = interleaveRankings(verseSet, clause.wholeWordTerms, index, limit);
  if (wholeWordVerses.length === limit || clause.completionTerms.length === 0) return wholeWordVerses;

  const completionSet = verseSet.new_difference(uniteTerms(clause.wholeWordTerms, index.postingLists));
  const completionLimit = limit - wholeWordVerses.length;
  return wholeWordVerses.concat(interleaveRankings(completionSet, clause.completionTerms, index, completionLimit));
}

/** Returns up to `limit` members of `verseSet`. The `terms` take turns, so each side of an `OR` appears near the top. */
function interleaveRankings(
  verseSet: TypedFastBitSet,
  terms: readonly IndexTerm[],
  index: RankingIndex,
  limit: number,
): number[] {
  const rankings = terms.map((term) => listTermVerses(verseSet, term, index, limit));
  if (rankings.length <= 1) return rankings[0] ?? [];
  const verseIndexes = zip(...rankings)
    .flat()
    .filter((verseIndex) => verseIndex !== undefined);
  return uniq(verseIndexes).slice(0, limit);
}

/** Returns the best `limit` verses of `term` that are in `verseSet`. */
function listTermVerses(verseSet: TypedFastBitSet, term: IndexTerm, index: RankingIndex, limit: number): number[] {
  const postingList = getPostingList(term, index.postingLists);
  if (!verseSet.intersects(postingList.verseSet)) return [];
  if (postingList.ranking) return filterRanking(postingList.ranking, verseSet, limit);
  return listInDefaultRanking(index.verseTable, verseSet.new_intersection(postingList.verseSet), limit);
}
