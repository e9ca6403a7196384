import { useCallback, useSyncExternalStore } from 'react';

import { listDraftKeys } from './draft-store';
import { useServices } from '../../services/services-context';

/** Re-renders when a draft is created or deleted, and not when one is edited. */
export function useDraftKeys(): string[] {
  const { keyValueStore } = useServices();
  const subscribe = useCallback((listener: () => void) => keyValueStore.addChangeListener(listener), [keyValueStore]);
  // useSyncExternalStore compares snapshots by identity, so the snapshot is a string.
  const joinedKeys = useSyncExternalStore(subscribe, () => listDraftKeys(keyValueStore).join('\n'));
  return joinedKeys === '' ? [] : joinedKeys.split('\n');
}
