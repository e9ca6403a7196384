import { useMemo } from 'react';

import { useFavoriteVerseIds } from '../../data/favorites/favorite-queries';
import { useHighlights } from '../../data/highlights/highlight-queries';
import { useNoteVerseIds } from '../../data/notes/note-queries';
import type { HighlightColor } from '../../domain/annotations';
import type { VerseRange } from '../../domain/verse-id';

export interface ChapterAnnotations {
  /** Keyed by verse id. */
  highlightColors: ReadonlyMap<number, HighlightColor>;
  favoriteVerseIds: ReadonlySet<number>;
  noteVerseIds: ReadonlySet<number>;
}

/** Returns undefined until all three queries finish, so that the verses render once, with their marks. */
export function useChapterAnnotations(range: VerseRange): ChapterAnnotations | undefined {
  const { data: highlights } = useHighlights(range);
  const { data: favoriteVerseIds } = useFavoriteVerseIds(range);
  const { data: noteVerseIds } = useNoteVerseIds(range);
  return useMemo(() => {
    if (!highlights || !favoriteVerseIds || !noteVerseIds) return undefined;
    return {
      highlightColors: new Map(highlights.map(({ verseId, color }) => [verseId, color])),
      favoriteVerseIds: new Set(favoriteVerseIds),
      noteVerseIds: new Set(noteVerseIds),
    };
  }, [highlights, favoriteVerseIds, noteVerseIds]);
}
