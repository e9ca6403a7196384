import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { getChapter, listVerses } from './verse-store';
import type { Chapter, Verse } from '../../domain/verse';
import type { ChapterLocation } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';

export function buildChapterQuery(
  executor: SqlExecutor,
  { bookId, chapter }: ChapterLocation,
): UseQueryOptions<Chapter> {
  return { queryKey: ['bible', 'chapter', bookId, chapter], queryFn: () => getChapter(executor, { bookId, chapter }) };
}

export function useBundledChapter(location: ChapterLocation): UseQueryResult<Chapter> {
  const { database } = useServices();
  return useQuery(buildChapterQuery(database, location));
}

/** Loads the verses in the order of `verseIds`. An id with no verse is skipped. */
export function useVerses(verseIds: readonly number[]): UseQueryResult<Verse[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['bible', 'verses', verseIds], queryFn: () => listVerses(database, verseIds) });
}
