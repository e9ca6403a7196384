import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createNetworkMonitor } from '../../src/native/network-monitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const initialStateQuery = Promise.resolve({ isConnected: true });

function emitNetworkState(state: NetworkState): void {
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  listener(state);
}

beforeEach(() => {
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialStateQuery);
});

it('is offline until the first state arrives', () => {
  expect(createNetworkMonitor().isOnline()).toBe(false);
});

it('reports the initial state', async () => {
  const monitor = createNetworkMonitor();

  await initialStateQuery;

  expect(monitor.isOnline()).toBe(true);
});

it('ignores an initial state that arrives after an event', async () => {
  const monitor = createNetworkMonitor();

  emitNetworkState({ isConnected: false });
  await initialStateQuery;

  expect(monitor.isOnline()).toBe(false);
});

it('updates the state before it notifies a listener', () => {
  const monitor = createNetworkMonitor();
  const observedStates: boolean[] = [];
  monitor.addChangeListener(() => observedStates.push(monitor.isOnline()));

  emitNetworkState({ isConnected: true });
  emitNetworkState({ isConnected: false });

  expect(observedStates).toEqual([true, false]);
});
