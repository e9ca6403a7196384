import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteHighlights, upsertHighlights } from './highlight-store';
import type { HighlightColor } from '../../domain/annotations';
import { useServices } from '../../services/services-context';

interface HighlightChange {
  verseIds: readonly number[];
  /** Null deletes the highlights. */
  color: HighlightColor | null;
}

export function useSetHighlights(): UseMutationResult<void, Error, HighlightChange> {
  const { database, haptics } = useServices();
  return useMutation({
    mutationFn: ({ verseIds, color }) =>
      color === null
        ? deleteHighlights(database, verseIds)
        : upsertHighlights(database, { verseIds, color, updatedAt: Date.now() }),
    onSuccess: () => haptics.playLightImpact(),
    meta: { writtenTables: ['highlights'], failureSummary: 'Couldn’t change the highlight.' },
  });
}
