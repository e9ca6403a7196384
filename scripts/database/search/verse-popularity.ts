import { readLines } from './list-files';
import { parseReference } from '../../../src/domain/reference-parser';
import { containsVerse, type VerseRange } from '../../../src/domain/verse-id';
import { countCitations, loadCrossReferenceGraph } from '../cross-references/cross-reference-graph';
import { readNavesIndex } from '../topics/naves-index';

const CROSS_REFERENCE_WEIGHT = 0.2;
const TOPIC_WEIGHT = 0.2;
const WELL_KNOWN_WEIGHT = 0.6;

/** A topic that cites a longer passage says little about any one of its verses. */
const MAX_CITED_VERSE_COUNT = 4;

/** Estimates how well known each verse is, from 0 to 1, from its citations and the list of well-known passages. */
export function computePopularities(verseIds: readonly number[]): number[] {
  const graph = loadCrossReferenceGraph(new Set(verseIds));
  const topicCounts = countTopicCitations();
  const wellKnownRanges = readWellKnownRanges();

  const crossReferenceScores = scaleCounts(verseIds.map((verseId) => countCitations(graph, verseId)));
  const topicScores = scaleCounts(verseIds.map((verseId) => topicCounts.get(verseId) ?? 0));
  return verseIds.map(
    (verseId, index) =>
      CROSS_REFERENCE_WEIGHT * (crossReferenceScores[index] ?? 0) +
      TOPIC_WEIGHT * (topicScores[index] ?? 0) +
      (wellKnownRanges.some((range) => containsVerse(range, verseId)) ? WELL_KNOWN_WEIGHT : 0),
  );
}

function readWellKnownRanges(): VerseRange[] {
  return readLines('well-known-passages.txt').flatMap((line) => {
    const reference = parseReference(line);
    if (reference?.kind !== 'passage') throw new Error(`line must list existing passages, received "${line}"`);
    return reference.ranges;
  });
}

function countTopicCitations(): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { startVerseId, endVerseId } of readNavesIndex().flatMap((entry) => entry.ranges)) {
    if (endVerseId - startVerseId >= MAX_CITED_VERSE_COUNT) continue;
    for (let verseId = startVerseId; verseId <= endVerseId; verseId++) {
      counts.set(verseId, (counts.get(verseId) ?? 0) + 1);
    }
  }
  return counts;
}

/** Scales `counts` so that the 99th percentile, and every count above it, becomes 1. */
function scaleCounts(counts: readonly number[]): number[] {
  const sortedCounts = [...counts].sort((left, right) => left - right);
  const highCount = sortedCounts[Math.floor(counts.length * 0.99)] ?? 1;
  return counts.map((count) => Math.min(count / highCount, 1));
}
