import type { Unsubscribe } from './subscription';

interface ChangeEmitter {
  addChangeListener: (listener: () => void) => Unsubscribe;
  emitChange: () => void;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<() => void>();
  return {
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange() {
      listeners.forEach((listener) => listener());
    },
  };
}
