import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { HighlightColor } from '../../domain/annotations';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';
import { listFavoriteVerseIds } from '../favorites/favorite-store';
import { listHighlights } from '../highlights/highlight-store';
import { listNoteVerseIds } from '../notes/note-store';

export interface ChapterAnnotations {
  /** Keyed by verse id. */
  highlightColors: ReadonlyMap<number, HighlightColor>;
  favoriteVerseIds: ReadonlySet<number>;
  noteVerseIds: ReadonlySet<number>;
}

/** One query reads the three tables, so that the Reader renders once for all of them. */
export function buildAnnotationsQuery(executor: SqlExecutor, range: VerseRange): UseQueryOptions<ChapterAnnotations> {
  return {
    queryKey: ['annotations', 'range', range],
    queryFn: () => loadAnnotations(executor, range),
    meta: { readTables: ['highlights', 'favorites', 'notes'] },
  };
}

/** Returns undefined while the annotations load. */
export function useChapterAnnotations(range: VerseRange): ChapterAnnotations | undefined {
  const { database } = useServices();
  return useQuery(buildAnnotationsQuery(database, range)).data;
}

async function loadAnnotations(executor: SqlExecutor, range: VerseRange): Promise<ChapterAnnotations> {
  const [highlights, favoriteVerseIds, noteVerseIds] = await Promise.all([
    listHighlights(executor, range),
    listFavoriteVerseIds(executor, range),
    listNoteVerseIds(executor, range),
  ]);
  return {
    highlightColors: new Map(highlights.map(({ verseId, color }) => [verseId, color])),
    favoriteVerseIds: new Set(favoriteVerseIds),
    noteVerseIds: new Set(noteVerseIds),
  };
}
