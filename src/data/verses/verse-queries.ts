import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { getChapter, listVerses } from './verse-store';
import type { Chapter, Verse } from '../../domain/verse';
import type { ChapterLocation } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';

// Bundled data cannot change while the app runs, so these queries never become stale.

/** The options of `useBundledChapter`, for `queryClient.prefetchQuery` and `queryClient.fetchQuery`. */
export function buildBundledChapterQueryOptions(
  executor: SqlExecutor,
  { bookId, chapter }: ChapterLocation,
): FetchQueryOptions<Chapter> {
  return {
    queryKey: ['bible', 'chapter', bookId, chapter],
    queryFn: () => getChapter(executor, { bookId, chapter }),
    staleTime: Infinity,
  };
}

export function useBundledChapter(location: ChapterLocation): UseQueryResult<Chapter> {
  const { database } = useServices();
  return useQuery(buildBundledChapterQueryOptions(database, location));
}

/** Loads the verses in the order of `verseIds`. An id with no verse is skipped. */
export function useVerses(verseIds: readonly number[]): UseQueryResult<Verse[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'verses', verseIds],
    queryFn: () => listVerses(database, verseIds),
    staleTime: Infinity,
  });
}
