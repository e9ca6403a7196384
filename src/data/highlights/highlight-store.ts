import type { HighlightColor } from '../../domain/annotations';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';

export interface VerseHighlight {
  verseId: number;
  color: HighlightColor;
}

interface UpsertHighlightsInput {
  verseIds: readonly number[];
  color: HighlightColor;
  updatedAt: number;
}

export async function upsertHighlights(
  executor: SqlExecutor,
  { verseIds, color, updatedAt }: UpsertHighlightsInput,
): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO highlights (verse_id, color, updated_at) SELECT value, ?, ? FROM json_each(?) WHERE true
     ON CONFLICT (verse_id) DO UPDATE SET color = excluded.color, updated_at = excluded.updated_at`,
    [color, updatedAt, JSON.stringify(verseIds)],
  );
}

export async function deleteHighlights(executor: SqlExecutor, verseIds: readonly number[]): Promise<void> {
  await executor.executeStatement('DELETE FROM highlights WHERE verse_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(verseIds),
  ]);
}

export function listHighlights(executor: SqlExecutor, range: VerseRange): Promise<VerseHighlight[]> {
  return executor.selectRows<VerseHighlight>(
    'SELECT verse_id AS verseId, color FROM highlights WHERE verse_id BETWEEN ? AND ? ORDER BY verse_id',
    [range.startVerseId, range.endVerseId],
  );
}
