import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './services-context';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const subscribe = useCallback((listener: () => void) => networkMonitor.addChangeListener(listener), [networkMonitor]);
  return useSyncExternalStore(subscribe, () => networkMonitor.isOnline());
}
