import type { PassagePreview } from '../../domain/passage-preview';
import { mergeRankedVerseIds } from '../../domain/topics/ranked-ranges';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { listPassagePreviews } from '../verses/passage-preview-store';

/** Returns the cross references of `verseId`, strongest first, with consecutive verses merged. */
export async function listRelatedRanges(executor: SqlExecutor, verseId: number): Promise<VerseRange[]> {
  const rows = await executor.selectRows<{ targetVerseId: number }>(
    `SELECT target.value AS targetVerseId
     FROM cross_references, json_each(cross_references.target_verse_ids) AS target
     WHERE cross_references.verse_id = ?
     ORDER BY target.key`,
    [verseId],
  );
  return mergeRankedVerseIds(rows.map((row) => row.targetVerseId));
}

export async function listRelatedPassages(executor: SqlExecutor, verseId: number): Promise<PassagePreview[]> {
  return listPassagePreviews(executor, await listRelatedRanges(executor, verseId));
}
