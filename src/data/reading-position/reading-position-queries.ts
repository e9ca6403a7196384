import { useMutation } from '@tanstack/react-query';

import { READING_POSITION, saveReadingPosition } from './reading-position-store';
import { useServices } from '../../services/services-context';
import { useStoredValue } from '../stored-value';

export function useReadingPosition(): number | null {
  return useStoredValue(READING_POSITION);
}

/** Returns a stable function that stores `verseId`, and shows a message when the write fails. */
export function useSaveReadingPosition(): (verseId: number) => void {
  const { keyValueStore } = useServices();
  const { mutate } = useMutation({
    mutationFn: async (verseId: number) => saveReadingPosition(keyValueStore, verseId),
    meta: { failureSummary: 'Couldn’t save your place.' },
  });
  return mutate;
}
