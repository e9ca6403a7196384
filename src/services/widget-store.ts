import type { WidgetSnapshot } from '../domain/widget-snapshot';

export interface WidgetStore {
  /** Replaces the stored snapshots, which are in date order, and reloads the widgets. An empty list resets them. */
  writeSnapshots(snapshots: readonly WidgetSnapshot[]): Promise<void>;
}
