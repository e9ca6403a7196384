import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { resolveReference, type ReferenceResult } from './reference-store';
import { getQueryStatus } from '../../domain/search/search-request';
import { useServices } from '../../services/services-context';

/** `data` is null when `query` names no passage. */
export function useReference(query: string): UseQueryResult<ReferenceResult | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'reference', query],
    queryFn: () => (getQueryStatus(query) === 'valid' ? resolveReference(database, query) : null),
    staleTime: Infinity,
  });
}
