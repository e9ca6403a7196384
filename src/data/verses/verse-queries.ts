import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getChapter, listVerses } from './verse-store';
import type { Chapter, Verse } from '../../domain/verse';
import type { ChapterLocation } from '../../domain/verse-id';
import { useServices } from '../../services/services-context';

export function useBundledChapter({ bookId, chapter }: ChapterLocation): UseQueryResult<Chapter> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'chapter', bookId, chapter],
    queryFn: () => getChapter(database, { bookId, chapter }),
  });
}

/** Loads the verses in the order of `verseIds`. An id with no verse is skipped. */
export function useVerses(verseIds: readonly number[]): UseQueryResult<Verse[]> {
  const { database } = useServices();
  return useQuery({ queryKey: ['bible', 'verses', verseIds], queryFn: () => listVerses(database, verseIds) });
}
