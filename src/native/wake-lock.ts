import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../services/wake-lock';

export function createWakeLock(): WakeLock {
  let lockCount = 0;
  return {
    acquireLock() {
      // Each lock has its own tag, so releasing one lock leaves the others active.
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      // Both calls reject on Android after the activity is destroyed, when no screen remains to keep on.
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => {
        deactivateKeepAwake(tag).catch(console.warn);
      };
    },
  };
}
