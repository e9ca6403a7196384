import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { deleteHighlights, listHighlights, upsertHighlights, type VerseHighlight } from './highlight-store';
import type { HighlightColor } from '../../domain/annotations';
import type { VerseRange } from '../../domain/verse-id';
import { useServices } from '../../services/services-context';

interface HighlightChange {
  verseIds: readonly number[];
  /** Null deletes the highlights. */
  color: HighlightColor | null;
}

export function useHighlights(range: VerseRange): UseQueryResult<VerseHighlight[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['highlights', 'range', range],
    queryFn: () => listHighlights(database, range),
    meta: { readTables: ['highlights'] },
  });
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
