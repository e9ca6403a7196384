import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getCachedChapter } from './cached-chapter-store';
import { extractPassage, listChapterRequests, type TranslationPassage } from '../../domain/translation-passage';
import { BUNDLED_TRANSLATION_ID } from '../../domain/verse';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';
import { getChapter } from '../verses/verse-store';

/**
 * Loads the bundled `verseIds` in `translationId` with no request. When that text is not cached, the result is the
 * bundled text, and its `translationId` says so.
 */
export function useStoredPassage(
  translationId: string,
  verseIds: readonly number[],
): UseQueryResult<TranslationPassage> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['translations', 'stored-passage', translationId, verseIds],
    queryFn: async () =>
      (await getCachedPassage(database, translationId, verseIds)) ?? getBundledPassage(database, verseIds),
    // Caching a chapter invalidates no query, so each mount reads the table again.
    gcTime: 0,
  });
}

async function getCachedPassage(
  executor: SqlExecutor,
  translationId: string,
  verseIds: readonly number[],
): Promise<TranslationPassage | null> {
  if (translationId === BUNDLED_TRANSLATION_ID) return null;
  const requests = listChapterRequests(translationId, verseIds);
  const chapters = await Promise.all(requests.map((request) => getCachedChapter(executor, request)));
  return chapters.every((chapter) => chapter !== null) ? extractPassage(translationId, verseIds, chapters) : null;
}

async function getBundledPassage(executor: SqlExecutor, verseIds: readonly number[]): Promise<TranslationPassage> {
  const requests = listChapterRequests(BUNDLED_TRANSLATION_ID, verseIds);
  const chapters = await Promise.all(requests.map((request) => getChapter(executor, request)));
  return extractPassage(BUNDLED_TRANSLATION_ID, verseIds, chapters);
}
