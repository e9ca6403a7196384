import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/**
 * Calls the latest `listener` when the app resumes ("active") or leaves the foreground.
 * Do not call it in a `memo` component, where React 19.2 keeps the first callback of `useEffectEvent`.
 */
export function useAppStateChange(listener: (status: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => handleChange(status));
    return () => subscription.remove();
  }, []);
}
