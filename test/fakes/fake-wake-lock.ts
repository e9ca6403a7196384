import type { WakeLock } from '../../src/services/wake-lock';

export class FakeWakeLock implements WakeLock {
  heldLockCount = 0;

  acquireLock() {
    this.heldLockCount++;
    return () => {
      this.heldLockCount--;
    };
  }
}
