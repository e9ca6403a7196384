import { range as listIntegers } from 'es-toolkit/math';

import { coversWholeChapters, type VerseRange } from '../../src/domain/verse-id';
import { getBundledVerseId } from '../../src/domain/versification';

/**
 * Converts a range in KJV numbering to the bundled numbering, and trims it to `bundledVerseIds`.
 * Returns null when none of its verses exists.
 */
export function convertToBundledRange(kjvRange: VerseRange, bundledVerseIds: ReadonlySet<number>): VerseRange | null {
  if (coversWholeChapters(kjvRange)) return bundledVerseIds.has(kjvRange.startVerseId) ? kjvRange : null;
  const verseIds = listIntegers(kjvRange.startVerseId, kjvRange.endVerseId + 1, 1)
    .map((kjvVerseId) => getBundledVerseId('kjv', kjvVerseId))
    .filter((verseId) => bundledVerseIds.has(verseId));
  if (verseIds.length === 0) return null;
  return { startVerseId: Math.min(...verseIds), endVerseId: Math.max(...verseIds) };
}
