import { MAX_PREVIEW_VERSE_COUNT, type PassagePreview } from '../../domain/topics/passage-preview';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { listVersesInRanges } from '../verses/verse-store';

/** Returns one preview for each of `ranges`. Each range must lie within one chapter. */
export async function listPassagePreviews(
  executor: SqlExecutor,
  ranges: readonly VerseRange[],
): Promise<PassagePreview[]> {
  // One verse past the preview shows that the passage continues. A second covers a verse number that the ASV omits.
  const loadedVerseCount = MAX_PREVIEW_VERSE_COUNT + 2;
  const verseLists = await listVersesInRanges(
    executor,
    ranges.map(({ startVerseId, endVerseId }) => ({
      startVerseId,
      endVerseId: Math.min(endVerseId, startVerseId + loadedVerseCount - 1),
    })),
  );
  return ranges.map((range, index) => {
    const verses = verseLists[index] ?? [];
    return {
      range,
      verses: verses.slice(0, MAX_PREVIEW_VERSE_COUNT),
      isTruncated: verses.length > MAX_PREVIEW_VERSE_COUNT,
    };
  });
}
