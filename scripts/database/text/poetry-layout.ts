import type { Verse } from '../../../src/domain/verse';
import { containsVerse, type VerseRange } from '../../../src/domain/verse-id';
import { collectCommonWords, listCapitals } from './capitals';
import { computeLineOffsets } from './poetry-lines';

/** The passages that are poetry throughout. */
const POETIC_RANGES: readonly VerseRange[] = [
  { startVerseId: 18_003_003, endVerseId: 18_031_040 }, // Job 3:3–31:40
  { startVerseId: 18_032_006, endVerseId: 18_042_006 }, // Job 32:6–42:6
  { startVerseId: 19_001_001, endVerseId: 20_031_031 }, // Psalms and Proverbs
  { startVerseId: 22_001_002, endVerseId: 22_008_014 }, // Song of Solomon
  { startVerseId: 25_001_001, endVerseId: 25_005_022 }, // Lamentations
];

/** Returns the line offsets of each poetry verse, by verse id. Prose verses have no entry. */
export function computePoetryLayout(
  verses: readonly Verse[],
  webPoetryVerseIds: ReadonlySet<number>,
): Map<number, number[]> {
  const proseVerses = verses.filter(({ id }) => !isInPoeticRange(id) && !webPoetryVerseIds.has(id));
  const commonWords = collectCommonWords(
    verses.map(({ text }) => text),
    proseVerses.map(({ text }) => text),
  );
  const linedVerseIds = new Set(verses.filter(({ text }) => hasLineCapital(text, commonWords)).map(({ id }) => id));

  const lineOffsetsByVerseId = new Map<number, number[]>();
  for (const { id, text } of verses) {
    const hasLinedNeighbor = linedVerseIds.has(id - 1) || linedVerseIds.has(id + 1);
    const signalCount = [linedVerseIds.has(id), hasLinedNeighbor, webPoetryVerseIds.has(id)].filter(Boolean).length;
    // Each signal alone also occurs in prose: the WEB, for example, sets the prophets as poetry and the ASV does not.
    if (isInPoeticRange(id) || signalCount >= 2) {
      lineOffsetsByVerseId.set(id, computeLineOffsets(text.length, listCapitals(text, commonWords)));
    }
  }
  return lineOffsetsByVerseId;
}

function isInPoeticRange(verseId: number): boolean {
  return POETIC_RANGES.some((range) => containsVerse(range, verseId));
}

/** Ignores a capital after a colon, which prose also has. */
function hasLineCapital(text: string, commonWords: ReadonlySet<string>): boolean {
  return listCapitals(text, commonWords).some(({ kind, offset }) => kind === 'line' && !text.endsWith(': ', offset));
}
