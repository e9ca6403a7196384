import { z } from 'zod';

import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import type { KeyValueStore } from '../../services/key-value-store';
import { createKeyValueStore } from '../key-value-store';

const SNAPSHOTS_KEY = 'snapshots';

const snapshotsSchema: z.ZodType<WidgetSnapshot[]> = z
  .array(
    z.object({ date: z.iso.date(), reference: z.string(), teaser: z.string(), fullText: z.string(), verseId: z.int() }),
  )
  .catch([]);

let store: KeyValueStore | undefined;

function getStore(): KeyValueStore {
  store ??= createKeyValueStore('widgets');
  return store;
}

export function saveSnapshots(snapshots: readonly WidgetSnapshot[]): void {
  getStore().setString(SNAPSHOTS_KEY, JSON.stringify(snapshots));
}

/** Returns the snapshot for `localDate` (YYYY-MM-DD), or the nearest one when that date is outside the stored range. */
export function findSnapshot(localDate: string): WidgetSnapshot | undefined {
  const snapshots = snapshotsSchema.parse(JSON.parse(getStore().getString(SNAPSHOTS_KEY) ?? '[]'));
  return snapshots.findLast((snapshot) => snapshot.date <= localDate) ?? snapshots[0];
}
