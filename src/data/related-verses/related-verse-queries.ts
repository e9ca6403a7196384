import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listRelatedPassages, listRelatedRanges } from './related-verse-store';
import type { PassagePreview } from '../../domain/passage-preview';
import { useServices } from '../../services/services-context';

export function useRelatedPassages(verseId: number): UseQueryResult<PassagePreview[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'related-passages', verseId],
    queryFn: () => listRelatedPassages(database, verseId),
  });
}

/** Counts the passages of `useRelatedPassages` without loading their text. */
export function useRelatedPassageCount(verseId: number): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'related-passage-count', verseId],
    queryFn: async () => (await listRelatedRanges(database, verseId)).length,
  });
}
