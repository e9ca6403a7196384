import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `callback` when the component unmounts. */
export function useUnmount(callback: () => void): void {
  const handleUnmount = useEffectEvent(callback);
  useEffect(() => () => handleUnmount(), []);
}
