import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { TypedFastBitSet } from 'typedfastbitset';

import type { Feature } from './suggestion-features';

export interface Candidate {
  verseIndex: number;
  score: number;
}

export interface VerseStatistics {
  wordCount: number;
  /** From 0 to 100. */
  popularity: number;
}

/** What `lemmas_fts` returned for the expressions of the features. */
export interface FeatureMatches {
  verseIndexesByExpression: ReadonlyMap<string, readonly number[]>;
  /** The number of verses in the index. */
  verseCount: number;
}

/** The score that one feature adds to each of `verseIndexes`. */
interface Credit {
  verseIndexes: readonly number[];
  score: number;
}

const MAX_CANDIDATE_COUNT = 300;

const FEATURE_WEIGHTS: Record<Feature['kind'], number> = {
  word: 1,
  functionWord: 0.5,
  pair: 0.25,
  triple: 0.1,
  nearbyPair: 0.2,
};

/** The share of a word's score that a verse earns when only the verse before or after it has the word. */
const NEIGHBOR_WEIGHT = 0.35;
const RELATED_WORD_WEIGHT = 0.9;
const MAX_INVERSE_FREQUENCY = 8;

/** Nothing is suggested unless some verse has this share of the score of the query's words. This rejects nonsense. */
const MIN_BEST_COVERAGE = 0.38;
const MIN_CANDIDATE_COVERAGE = 0.25;

/** A verse is not suggested below this share of the best verse's score. */
const MIN_RELATIVE_SCORE = 0.45;

const MAX_POPULARITY_BOOST = 0.55;
const LENGTH_PENALTY_EXPONENT = 0.14;

/** Scores the members of `allowedSet` by the features that they have, and returns the best, in order. */
export function findCandidates(
  features: readonly Feature[],
  matches: FeatureMatches,
  allowedSet: TypedFastBitSet,
): Candidate[] {
  const [wordFeatures, orderFeatures] = partition(features, ({ kind }) => kind === 'word' || kind === 'functionWord');
  const { scores, matchedVerseIndexes } = scoreWords(wordFeatures, matches);

  const totalScore = sumBy(wordFeatures, (feature) => getFeatureScore(feature, matches));
  const verseIndexes = matchedVerseIndexes.filter(
    (verseIndex) => (scores[verseIndex] ?? 0) >= MIN_CANDIDATE_COVERAGE * totalScore && allowedSet.has(verseIndex),
  );
  if (verseIndexes.every((verseIndex) => (scores[verseIndex] ?? 0) < MIN_BEST_COVERAGE * totalScore)) return [];

  for (const feature of orderFeatures) {
    addCredit(scores, createTypedCredit(feature, matches), new Uint8Array(matches.verseCount));
  }
  return verseIndexes
    .map((verseIndex) => ({ verseIndex, score: scores[verseIndex] ?? 0 }))
    .sort(compareCandidates)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the verse indexes to suggest, best first. Well-known verses and short verses move up. */
export function rankCandidates(candidates: readonly (Candidate & VerseStatistics)[]): number[] {
  const rankedCandidates = candidates
    .map(({ verseIndex, score, popularity, wordCount }) => {
      const popularityFactor = 1 + (MAX_POPULARITY_BOOST * popularity) / 100;
      return { verseIndex, score: (score * popularityFactor) / wordCount ** LENGTH_PENALTY_EXPONENT };
    })
    .sort(compareCandidates);
  const minScore = MIN_RELATIVE_SCORE * (rankedCandidates[0]?.score ?? 0);
  return rankedCandidates.filter(({ score }) => score >= minScore).map(({ verseIndex }) => verseIndex);
}

/** `scores` is by verse index. `matchedVerseIndexes` leaves out the verses that have a word only in a neighbor. */
function scoreWords(
  wordFeatures: readonly Feature[],
  matches: FeatureMatches,
): { scores: Float32Array; matchedVerseIndexes: number[] } {
  const scores = new Float32Array(matches.verseCount);
  const matchedVerseIndexes: number[] = [];
  const creditedFlagLists = wordFeatures.map((feature) => {
    const creditedFlags = new Uint8Array(matches.verseCount);
    for (const credit of listCredits(feature, matches)) addCredit(scores, credit, creditedFlags, matchedVerseIndexes);
    return { feature, creditedFlags };
  });
  for (const { feature, creditedFlags } of creditedFlagLists) {
    if (feature.kind === 'word') addCredit(scores, createNeighborCredit(feature, matches), creditedFlags);
  }
  return { scores, matchedVerseIndexes };
}

/** Returns the credits for the typed wording and for each related word, highest first. */
function listCredits(feature: Feature, matches: FeatureMatches): Credit[] {
  const typedScore = getFeatureScore(feature, matches);
  const relatedCredits = feature.relatedWords.map(({ expression, similarity }) => {
    // A related word that is more common than the typed one is weaker evidence.
    const relatedScore = Math.min(getInverseFrequency(expression, matches), typedScore);
    const score = (RELATED_WORD_WEIGHT * similarity * (typedScore + relatedScore)) / 2;
    return { verseIndexes: getVerseIndexes(expression, matches), score };
  });
  return [createTypedCredit(feature, matches), ...relatedCredits.sort((left, right) => right.score - left.score)];
}

function createTypedCredit(feature: Feature, matches: FeatureMatches): Credit {
  return { verseIndexes: getVerseIndexes(feature.expression, matches), score: getFeatureScore(feature, matches) };
}

function createNeighborCredit(feature: Feature, matches: FeatureMatches): Credit {
  const verseIndexes: number[] = [];
  for (const verseIndex of getVerseIndexes(feature.expression, matches)) {
    if (verseIndex > 0) verseIndexes.push(verseIndex - 1);
    if (verseIndex < matches.verseCount - 1) verseIndexes.push(verseIndex + 1);
  }
  return { verseIndexes, score: NEIGHBOR_WEIGHT * getFeatureScore(feature, matches) };
}

/**
 * Credits each verse that `creditedFlags` does not yet mark, so that a feature counts once.
 * Appends each verse that had no score to `newVerseIndexes`.
 */
function addCredit(
  scores: Float32Array,
  { verseIndexes, score }: Credit,
  creditedFlags: Uint8Array,
  newVerseIndexes: number[] = [],
): void {
  for (const verseIndex of verseIndexes) {
    if (creditedFlags[verseIndex]) continue;
    creditedFlags[verseIndex] = 1;
    const previousScore = scores[verseIndex] ?? 0;
    if (previousScore === 0) newVerseIndexes.push(verseIndex);
    scores[verseIndex] = previousScore + score;
  }
}

function getFeatureScore({ kind, expression }: Feature, matches: FeatureMatches): number {
  return FEATURE_WEIGHTS[kind] * getInverseFrequency(expression, matches);
}

function getInverseFrequency(expression: string, matches: FeatureMatches): number {
  const matchCount = getVerseIndexes(expression, matches).length;
  return Math.min(Math.log(matches.verseCount / (matchCount + 1)), MAX_INVERSE_FREQUENCY);
}

function getVerseIndexes(expression: string, { verseIndexesByExpression }: FeatureMatches): readonly number[] {
  return verseIndexesByExpression.get(expression) ?? [];
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return right.score - left.score || left.verseIndex - right.verseIndex;
}
