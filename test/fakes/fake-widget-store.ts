import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import type { WidgetStore } from '../../src/services/widget-store';

export class FakeWidgetStore implements WidgetStore {
  snapshots: readonly WidgetSnapshot[] = [];
  writeCount = 0;

  async writeSnapshots(snapshots: readonly WidgetSnapshot[]) {
    this.snapshots = snapshots;
    this.writeCount++;
  }
}
