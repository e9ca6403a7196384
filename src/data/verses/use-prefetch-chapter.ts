import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { buildChapterQuery } from './verse-queries';
import { getChapterRange, type ChapterLocation } from '../../domain/verse-id';
import { useServices } from '../../services/services-context';
import { buildAnnotationsQuery } from '../annotations/use-chapter-annotations';

/** Returns a stable function for `onPressIn`, so that the Reader's first render has the text and its annotations. */
export function usePrefetchChapter(): (location: ChapterLocation) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (location) => {
      // The Reader reports a failed query.
      void Promise.allSettled([
        queryClient.query(buildChapterQuery(database, location)),
        queryClient.query(buildAnnotationsQuery(database, getChapterRange(location))),
      ]);
    },
    [database, queryClient],
  );
}
