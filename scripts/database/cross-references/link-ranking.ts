import { countCitations, type CrossReferenceGraph } from './cross-reference-graph';
import { getCosineSimilarity, type TermVector } from './term-vectors';

export interface RankingInput {
  graph: CrossReferenceGraph;
  termVectors: ReadonlyMap<number, TermVector>;
}

// Each signal is between 0 and 1 before its weight is applied.
const SHARED_WORDS_WEIGHT = 3;
const SHARED_LINKS_WEIGHT = 2;
const MUTUAL_LINK_WEIGHT = 0.5;
const CITATION_WEIGHT = 0.5;

/** The citation count at which the citation signal reaches 1. */
const MAX_CITATION_COUNT = 60;

/** A verse this close to the source is already on screen in the Reader, so it ranks last. */
const MAX_NEARBY_VERSE_DISTANCE = 2;

/** Returns the verses that `sourceVerseId` cites, strongest link first. Ties keep canonical order. */
export function rankLinkedVerses(input: RankingInput, sourceVerseId: number): number[] {
  return [...(input.graph.outgoingLinks.get(sourceVerseId) ?? [])]
    .map((verseId) => ({ verseId, score: scoreLink(input, sourceVerseId, verseId) }))
    .sort((left, right) => right.score - left.score || left.verseId - right.verseId)
    .map(({ verseId }) => verseId);
}

function scoreLink({ graph, termVectors }: RankingInput, sourceVerseId: number, targetVerseId: number): number {
  if (Math.abs(targetVerseId - sourceVerseId) <= MAX_NEARBY_VERSE_DISTANCE) return -1;
  const sourceLinks = graph.outgoingLinks.get(sourceVerseId) ?? new Set();
  const targetLinks = graph.outgoingLinks.get(targetVerseId) ?? new Set();
  const sourceVector = termVectors.get(sourceVerseId) ?? new Map();
  const targetVector = termVectors.get(targetVerseId) ?? new Map();
  return (
    SHARED_WORDS_WEIGHT * getCosineSimilarity(sourceVector, targetVector) +
    SHARED_LINKS_WEIGHT * getDiceCoefficient(sourceLinks, targetLinks) +
    MUTUAL_LINK_WEIGHT * Number(targetLinks.has(sourceVerseId)) +
    CITATION_WEIGHT * Math.min(countCitations(graph, targetVerseId) / MAX_CITATION_COUNT, 1)
  );
}

function getDiceCoefficient(left: ReadonlySet<number>, right: ReadonlySet<number>): number {
  let sharedCount = 0;
  for (const verseId of left) {
    if (right.has(verseId)) sharedCount++;
  }
  return (2 * sharedCount) / (left.size + right.size);
}
