import { ListenerSet } from './listener-set';
import type { NetworkMonitor } from '../../src/services/network-monitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly changeListeners = new ListenerSet();

  constructor(private isConnected: boolean) {}

  isOnline() {
    return this.isConnected;
  }

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.changeListeners.emitEvent();
  }

  addChangeListener(listener: () => void) {
    return this.changeListeners.addListener(listener);
  }
}
