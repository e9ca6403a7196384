import { useMutation } from '@tanstack/react-query';

import { getStoredSetting, writeSettings } from './settings-store';
import type { Settings } from '../../domain/settings';
import { useServices } from '../../services/services-context';
import { useStoredValue } from '../stored-value';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStoredValue(getStoredSetting(name));
}

/** Returns a stable function that stores `changes`, and shows a message when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { keyValueStore } = useServices();
  const { mutate } = useMutation({
    mutationFn: async (changes: Partial<Settings>) => writeSettings(keyValueStore, changes),
    meta: { failureSummary: 'Couldn’t save that setting.' },
  });
  return mutate;
}
