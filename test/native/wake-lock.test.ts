import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createWakeLock } from '../../src/native/wake-lock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it('activates a separate tag for each lock', () => {
  const wakeLock = createWakeLock();

  wakeLock.acquireLock();
  wakeLock.acquireLock();

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['wake-lock-1'], ['wake-lock-2']]);
});

it('deactivates only the tag of the released lock', () => {
  const wakeLock = createWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  wakeLock.acquireLock();

  releaseFirstLock();

  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['wake-lock-1']]);
});
