import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { useCallback, useMemo, useState } from 'react';

import type { ChapterVerse } from '../../domain/verse';
import { useServices } from '../../services/services-context';

export interface VerseSelection {
  /** In the chapter's order. */
  selectedVerses: readonly ChapterVerse[];
  lastSelectedVerseId: number | null;
  toggleVerse: (verseId: number) => void;
  /** Adds the verse with a haptic, and never removes it. */
  selectVerse: (verseId: number) => void;
  clearSelection: () => void;
}

/** The selection holds bundled verse ids, so it survives a change of translation. Its functions are stable. */
export function useVerseSelection(verses: readonly ChapterVerse[]): VerseSelection {
  const { haptics } = useServices();
  const [verseIds, setVerseIds] = useState<readonly number[]>([]);

  const toggleVerse = useCallback((verseId: number) => setVerseIds((current) => xor(current, [verseId])), []);
  const clearSelection = useCallback(() => setVerseIds([]), []);
  const selectVerse = useCallback(
    (verseId: number) => {
      haptics.playLightImpact();
      setVerseIds((current) => union(current, [verseId]));
    },
    [haptics],
  );

  return useMemo(() => {
    const selectedVerses = verses.filter(({ id }) => verseIds.includes(id));
    const lastSelectedVerseId = verseIds.findLast((verseId) => selectedVerses.some(({ id }) => id === verseId)) ?? null;
    return { selectedVerses, lastSelectedVerseId, toggleVerse, selectVerse, clearSelection };
  }, [verses, verseIds, toggleVerse, selectVerse, clearSelection]);
}
