import { listVersesInRanges } from './verse-store';
import { getPreviewRange, type PassagePreview } from '../../domain/passage-preview';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';

/** Returns one preview for each of `ranges`. */
export async function listPassagePreviews(
  executor: SqlExecutor,
  ranges: readonly VerseRange[],
): Promise<PassagePreview[]> {
  const verseLists = await listVersesInRanges(executor, ranges.map(getPreviewRange));
  return ranges.map((range, index) => ({
    range,
    verses: verseLists[index] ?? [],
    isTruncated: getPreviewRange(range).endVerseId < range.endVerseId,
  }));
}
