import { range as listIntegers, sumBy } from 'es-toolkit/math';

import type { VerseRange } from '../../../src/domain/verse-id';
import { countCitations, type CrossReferenceGraph } from '../cross-references/cross-reference-graph';

const MAX_PASSAGE_COUNT = 50;
const MAX_PASSAGE_VERSE_COUNT = 4;

/** Twenty citations from anywhere in the Bible count as much as one link to a key verse. */
const CITATION_WEIGHT = 0.05;

/**
 * Selects the short `candidates` that cross references link to `keyRanges`, strongest first.
 * No selected passage overlaps a key passage or another selected passage.
 */
export function selectClosestPassages(
  candidates: readonly VerseRange[],
  keyRanges: readonly VerseRange[],
  graph: CrossReferenceGraph,
): VerseRange[] {
  const usedVerseIds = new Set(keyRanges.flatMap(listVerseIds));
  const verseScores = scoreLinkedVerses(usedVerseIds, graph);
  const rankedCandidates = candidates
    .filter((range) => range.endVerseId - range.startVerseId < MAX_PASSAGE_VERSE_COUNT)
    .map((range) => ({ range, score: scorePassage(range, verseScores) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);

  const selectedRanges: VerseRange[] = [];
  for (const { range } of rankedCandidates) {
    const verseIds = listVerseIds(range);
    if (verseIds.some((verseId) => usedVerseIds.has(verseId))) continue;
    for (const verseId of verseIds) usedVerseIds.add(verseId);
    selectedRanges.push(range);
  }
  return selectedRanges.slice(0, MAX_PASSAGE_COUNT);
}

/** Scores each verse that cites, or is cited by, one of `keyVerseIds`. */
function scoreLinkedVerses(keyVerseIds: ReadonlySet<number>, graph: CrossReferenceGraph): Map<number, number> {
  const scores = new Map<number, number>();
  for (const keyVerseId of keyVerseIds) {
    const linkedVerseIds = [
      ...(graph.outgoingLinks.get(keyVerseId) ?? []),
      ...(graph.incomingLinks.get(keyVerseId) ?? []),
    ];
    for (const verseId of linkedVerseIds) {
      const score = scores.get(verseId) ?? CITATION_WEIGHT * countCitations(graph, verseId);
      scores.set(verseId, score + 1);
    }
  }
  return scores;
}

/** The square root lets a longer passage gain from its extra verses without always outranking a single verse. */
function scorePassage(range: VerseRange, verseScores: ReadonlyMap<number, number>): number {
  const verseIds = listVerseIds(range);
  return sumBy(verseIds, (verseId) => verseScores.get(verseId) ?? 0) / Math.sqrt(verseIds.length);
}

function listVerseIds({ startVerseId, endVerseId }: VerseRange): number[] {
  return listIntegers(startVerseId, endVerseId + 1);
}
