import type { Unsubscribe } from './subscription';

/** Reports the operating system's connectivity state. It sends no request. */
export interface NetworkMonitor {
  isOnline(): boolean;
  addChangeListener(listener: () => void): Unsubscribe;
}
