import { Mutex } from 'async-mutex';

import { listWidgetSnapshots } from '../../data/daily-verse/widget-snapshots';
import type { SqlExecutor } from '../../services/database';
import type { WidgetStore } from '../../services/widget-store';

// Without ordering, an update that is still reading its verses could overwrite a later reset.
const widgetMutex = new Mutex();

/** Writes the snapshots that begin with `currentDate` (YYYY-MM-DD), and reloads the widgets. */
export function updateWidgets(widgetStore: WidgetStore, executor: SqlExecutor, currentDate: string): Promise<void> {
  return widgetMutex.runExclusive(async () => {
    await widgetStore.writeSnapshots(await listWidgetSnapshots(executor, currentDate));
  });
}

/** Deletes the snapshots. The widgets show their empty state until the app next opens or resumes. */
export function resetWidgets(widgetStore: WidgetStore): Promise<void> {
  return widgetMutex.runExclusive(() => widgetStore.writeSnapshots([]));
}
