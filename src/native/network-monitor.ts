import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createChangeEmitter } from '../services/change-emitter';
import type { NetworkMonitor } from '../services/network-monitor';

/** Reports offline until the first state arrives. Startup does not await that query, which can take 5 s on iOS. */
export function createNetworkMonitor(): NetworkMonitor {
  const { addChangeListener, emitChange } = createChangeEmitter();
  let currentState: NetworkState | undefined;

  function updateState(state: NetworkState): void {
    currentState = state;
    emitChange();
  }

  addNetworkStateListener(updateState);
  getNetworkStateAsync().then((initialState) => {
    if (!currentState) updateState(initialState);
  }, console.warn);

  return { addChangeListener, isOnline: () => currentState?.isConnected === true };
}
