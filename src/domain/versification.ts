import { containsVerse, decodeVerseId, type ChapterLocation, type VerseRange } from './verse-id';

/** One verse that a translation numbers differently from the bundled ASV. */
interface RenumberedVerse {
  translationVerseId: number;
  bundledVerseId: number;
}

const SWAPPED_MATTHEW_23_VERSES: readonly RenumberedVerse[] = [
  { translationVerseId: 40_023_013, bundledVerseId: 40_023_014 },
  { translationVerseId: 40_023_014, bundledVerseId: 40_023_013 },
];

const SWAPPED_PHILIPPIANS_1_VERSES: readonly RenumberedVerse[] = [
  { translationVerseId: 50_001_016, bundledVerseId: 50_001_017 },
  { translationVerseId: 50_001_017, bundledVerseId: 50_001_016 },
];

/** Romans 14:24–26, which the ASV prints as 16:25–27. */
const MOVED_ROMANS_DOXOLOGY_VERSES: readonly RenumberedVerse[] = [
  { translationVerseId: 45_014_024, bundledVerseId: 45_016_025 },
  { translationVerseId: 45_014_025, bundledVerseId: 45_016_026 },
  { translationVerseId: 45_014_026, bundledVerseId: 45_016_027 },
];

/** A translation or verse that is not listed has the bundled numbering. */
const RENUMBERED_VERSES = new Map<string, readonly RenumberedVerse[]>([
  ['kjv', SWAPPED_PHILIPPIANS_1_VERSES],
  ['web', [...SWAPPED_MATTHEW_23_VERSES, ...MOVED_ROMANS_DOXOLOGY_VERSES, ...SWAPPED_PHILIPPIANS_1_VERSES]],
]);

/**
 * Maps a verse id in the numbering of `translationId` to the id that notes, highlights and favorites attach to.
 * A verse that the ASV omits, such as Acts 8:37, maps to the id of the number that the ASV skips.
 */
export function getBundledVerseId(translationId: string, translationVerseId: number): number {
  const renumberedVerses = RENUMBERED_VERSES.get(translationId) ?? [];
  const renumberedVerse = renumberedVerses.find((verse) => verse.translationVerseId === translationVerseId);
  return renumberedVerse?.bundledVerseId ?? translationVerseId;
}

/** The inverse of `getBundledVerseId`. Use it to locate or cite a bundled verse in `translationId`. */
export function getTranslationVerseId(translationId: string, bundledVerseId: number): number {
  const renumberedVerses = RENUMBERED_VERSES.get(translationId) ?? [];
  const renumberedVerse = renumberedVerses.find((verse) => verse.bundledVerseId === bundledVerseId);
  return renumberedVerse?.translationVerseId ?? bundledVerseId;
}

/** Returns the chapter in which `translationId` prints the verse. */
export function getTranslationChapterLocation(translationId: string, bundledVerseId: number): ChapterLocation {
  const { bookId, chapter } = decodeVerseId(getTranslationVerseId(translationId, bundledVerseId));
  return { bookId, chapter };
}

/** Returns the bundled ids in `bundledRange` that `translationId` numbers differently. */
export function listRenumberedVerseIds(translationId: string, bundledRange: VerseRange): number[] {
  const renumberedVerses = RENUMBERED_VERSES.get(translationId) ?? [];
  return renumberedVerses.map((verse) => verse.bundledVerseId).filter((id) => containsVerse(bundledRange, id));
}
