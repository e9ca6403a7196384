import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { parseReferenceList, type ReferenceList } from '../../domain/lessons/reference-list';
import type { PassagePreview } from '../../domain/passage-preview';
import { useServices } from '../../services/services-context';
import { listPassagePreviews } from '../verses/passage-preview-store';

export interface ReferenceListPreview extends ReferenceList {
  previews: PassagePreview[];
}

export function useReferenceListPreview(text: string): UseQueryResult<ReferenceListPreview> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'referenceList', text],
    queryFn: async () => {
      const list = parseReferenceList(text);
      return { ...list, previews: await listPassagePreviews(database, list.ranges) };
    },
    placeholderData: keepPreviousData,
  });
}
