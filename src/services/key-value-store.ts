import type { Unsubscribe } from './subscription';

/** Synchronous persistent storage for settings, drafts and other small state. A failed write throws. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  listKeys(): string[];
  deleteKey(key: string): void;
  /** Deletes every key, and leaves no deleted value readable in the storage file. */
  deleteAllKeys(): void;
  /** Calls `listener` after each write or deletion. */
  addChangeListener(listener: () => void): Unsubscribe;
}
