import { listDailyVerses } from '../../domain/daily-verse/daily-verse';
import { buildWidgetSnapshot, WIDGET_SNAPSHOT_COUNT, type WidgetSnapshot } from '../../domain/widget-snapshot';
import type { SqlExecutor } from '../../services/database';
import { listVerses } from '../verses/verse-store';

/** Returns `WIDGET_SNAPSHOT_COUNT` snapshots in date order, beginning with `startDate` (YYYY-MM-DD). */
export async function listWidgetSnapshots(executor: SqlExecutor, startDate: string): Promise<WidgetSnapshot[]> {
  const dailyVerses = listDailyVerses(startDate, WIDGET_SNAPSHOT_COUNT);
  const verseIds = dailyVerses.map(({ verseId }) => verseId);
  const verses = await listVerses(executor, verseIds);
  return dailyVerses.map(({ date, verseId }) => {
    const verse = verses.find(({ id }) => id === verseId);
    if (!verse) throw new RangeError(`No verse exists for verseId ${verseId}`);
    return buildWidgetSnapshot(date, verse);
  });
}
