import { useMutation, useQueries, type Query, type UseQueryResult } from '@tanstack/react-query';

import { getCachedChapter, upsertCachedChapter } from './cached-chapter-store';
import { executeRequest, MANUAL_RETRY_QUERY_OPTIONS, type FailedFetch, type FetchResult } from './fetch-result';
import { buildTranslationChapter } from '../../domain/translation-chapter';
import type { ChapterRequest, ChapterResponse } from '../../domain/translation-contract';
import type { Chapter } from '../../domain/verse';
import { useServices } from '../../services/services-context';
import { readSettings } from '../settings/settings-store';

export type OnlineText<Data> =
  { status: 'reading-cache' } | { status: 'downloading' } | FailedFetch | { status: 'loaded'; data: Data };

/** Loads each chapter from the SQLite cache, and downloads and caches the missing ones. */
export function useOnlineChapters(requests: readonly ChapterRequest[]): OnlineText<Chapter[]> {
  const cacheQueries = useCacheQueries(requests);
  const downloadQueries = useDownloadQueries(requests.filter((_request, index) => cacheQueries[index]?.data === null));
  if (cacheQueries.some((query) => query.isPending)) return { status: 'reading-cache' };

  function retryRequest(): void {
    for (const query of downloadQueries) {
      if (query.data?.status === 'failed') void query.refetch({ cancelRefetch: false });
    }
  }

  const chapters = cacheQueries.flatMap((query) => query.data ?? []);
  for (const { data: result, isFetching } of downloadQueries) {
    if (result === undefined) return { status: 'downloading' };
    if (result.status === 'failed') return { ...result, isRetrying: isFetching, retry: retryRequest };
    chapters.push(result.data);
  }
  return { status: 'loaded', data: chapters };
}

function useCacheQueries(requests: readonly ChapterRequest[]): UseQueryResult<Chapter | null>[] {
  const { database } = useServices();
  return useQueries({
    queries: requests.map((request) => ({
      queryKey: ['translations', 'cached-chapter', request],
      queryFn: () => getCachedChapter(database, request),
      meta: { readTables: ['cached_chapters'] as const },
    })),
  });
}

function useDownloadQueries(requests: readonly ChapterRequest[]): UseQueryResult<FetchResult<Chapter>>[] {
  const { database, keyValueStore, networkMonitor, translationSource } = useServices();

  // A separate mutation, so a failed write shows a message and the downloaded text stays readable.
  // It declares no writtenTables, because that would invalidate the download queries and repeat their requests.
  const { mutate: cacheChapter } = useMutation({
    mutationFn: async (response: ChapterResponse) => {
      // "Delete all my data" turns the setting off, and a response that arrives later must not add a row.
      if (!readSettings(keyValueStore).onlineTranslations) return;
      await upsertCachedChapter(database, { ...response, fetchedAt: Date.now() });
    },
    meta: { failureSummary: 'Couldn’t save this chapter for offline reading.' },
  });

  async function downloadChapter(request: ChapterRequest): Promise<Chapter> {
    const verses = await translationSource.getChapter(request.translationId, request.bookId, request.chapter);
    cacheChapter({ ...request, verses });
    return buildTranslationChapter(request, verses);
  }

  return useQueries({
    queries: requests.map((request) => ({
      ...MANUAL_RETRY_QUERY_OPTIONS,
      queryKey: ['translations', 'downloaded-chapter', request],
      queryFn: () => executeRequest(networkMonitor, () => downloadChapter(request)),
      refetchOnMount: ({ state }: Query<FetchResult<Chapter>>) => (wasSkippedOffline(state.data) ? 'always' : false),
      meta: { readTables: ['cached_chapters'] as const },
    })),
  });
}

/** No request was sent for such a result, so downloading the chapter when it opens again is not a retry. */
function wasSkippedOffline(result: FetchResult<Chapter> | undefined): boolean {
  return result?.status === 'failed' && result.failure === 'offline';
}
