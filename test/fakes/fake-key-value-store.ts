import { ListenerSet } from './listener-set';
import type { KeyValueStore } from '../../src/services/key-value-store';

export class FakeKeyValueStore implements KeyValueStore {
  /** While set, each write throws it. */
  writeError: Error | null = null;
  private readonly values = new Map<string, string>();
  private readonly changeListeners = new ListenerSet();

  getString(key: string) {
    return this.values.get(key);
  }

  setString(key: string, value: string) {
    if (this.writeError) throw this.writeError;
    this.values.set(key, value);
    this.changeListeners.emitEvent();
  }

  listKeys() {
    return [...this.values.keys()];
  }

  deleteKey(key: string) {
    this.values.delete(key);
    this.changeListeners.emitEvent();
  }

  deleteAllKeys() {
    this.values.clear();
    this.changeListeners.emitEvent();
  }

  addChangeListener(listener: () => void) {
    return this.changeListeners.addListener(listener);
  }
}
