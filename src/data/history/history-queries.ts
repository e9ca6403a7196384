import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  countOpenedChapters,
  listHistoryEntries,
  listOpenedChapterNumbers,
  listRecentChapters,
  upsertHistoryEntry,
} from './history-store';
import type { HistoryEntry, OpenedChapter } from '../../domain/history';
import { useServices } from '../../services/services-context';
import { flattenPages, OFFSET_PAGINATION } from '../pagination';

export function useHistoryEntries(): UseInfiniteQueryResult<HistoryEntry[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['history', 'entries'],
    queryFn: ({ pageParam }) => listHistoryEntries(database, pageParam),
    ...OFFSET_PAGINATION,
    select: flattenPages<HistoryEntry>,
    meta: { readTables: ['history_entries'] },
  });
}

export function useRecentChapters(): UseQueryResult<OpenedChapter[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['history', 'recent-chapters'],
    queryFn: () => listRecentChapters(database),
    meta: { readTables: ['history_entries'] },
  });
}

export function useOpenedChapterNumbers(bookId: number): UseQueryResult<number[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['history', 'chapter-numbers', bookId],
    queryFn: () => listOpenedChapterNumbers(database, bookId),
    meta: { readTables: ['history_entries'] },
  });
}

/** Counts each chapter once, however often it was opened. */
export function useOpenedChapterCount(): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['history', 'chapter-count'],
    queryFn: () => countOpenedChapters(database),
    meta: { readTables: ['history_entries'] },
  });
}

export function useRecordHistoryEntry(): UseMutationResult<void, Error, Omit<HistoryEntry, 'id' | 'openedAt'>> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (entry) => upsertHistoryEntry(database, { ...entry, openedAt: Date.now() }),
    meta: { writtenTables: ['history_entries'], failureSummary: 'Couldn’t add this chapter to My Journey.' },
  });
}
