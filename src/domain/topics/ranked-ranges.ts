import { containsVerse, mergeVerseIds, type VerseRange } from '../verse-id';

/** Merges consecutive verses into ranges. Each range takes the rank of its highest-ranked verse. */
export function mergeRankedVerseIds(rankedVerseIds: readonly number[]): VerseRange[] {
  return mergeVerseIds(rankedVerseIds)
    .map((range) => ({ range, rank: rankedVerseIds.findIndex((verseId) => containsVerse(range, verseId)) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ range }) => range);
}
