import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { RecentSearchRecorder } from './recent-search-recorder';
import { deleteRecentSearches, listRecentSearches, restoreRecentSearches } from './recent-search-store';
import type { NewRecentSearch, RecentSearch } from '../../domain/recent-search';
import { useServices } from '../../services/services-context';

export function useRecentSearches(): UseQueryResult<RecentSearch[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['recent-searches'],
    queryFn: () => listRecentSearches(database),
    meta: { readTables: ['recent_searches'] },
  });
}

export function useRecordSearch(recorder: RecentSearchRecorder): UseMutationResult<void, Error, NewRecentSearch> {
  return useMutation({
    mutationFn: (search) => recorder.recordSearch(search),
    meta: { writtenTables: ['recent_searches'], failureSummary: 'Couldn’t add this to your recent searches.' },
  });
}

export function useDeleteRecentSearches(): UseMutationResult<void, Error, readonly string[]> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (ids) => deleteRecentSearches(database, ids),
    meta: { writtenTables: ['recent_searches'], failureSummary: 'Couldn’t remove that from your recent searches.' },
  });
}

export function useRestoreRecentSearches(): UseMutationResult<void, Error, readonly RecentSearch[]> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (searches) => database.runInTransaction((transaction) => restoreRecentSearches(transaction, searches)),
    meta: { writtenTables: ['recent_searches'], failureSummary: 'Couldn’t bring back your recent searches.' },
  });
}
