import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useSaveReadingPosition } from '../../data/reading-position/reading-position-queries';
import { useAppStateChange } from '../../services/use-app-state-change';

/** Holds the verse at the top of the Reader outside React state, so that scrolling causes no render. */
export interface PositionTracker {
  getTopVerseId: () => number;
  setTopVerseId: (verseId: number) => void;
}

const SAVE_DEBOUNCE_MS = 500;

/** While `isTextVisible`, the top verse is also stored as the position for "Continue reading". */
export function usePositionTracker(initialVerseId: number, isTextVisible: boolean): PositionTracker {
  const topVerseIdRef = useRef(initialVerseId);
  const savePosition = useSaveReadingPosition();
  const scheduleSave = useDebouncedCallback(savePosition, SAVE_DEBOUNCE_MS);

  // Another Reader above this one in the stack overwrites the position, so each focus stores it again.
  useFocusEffect(
    useCallback(() => {
      if (isTextVisible) scheduleSave(topVerseIdRef.current);
      return () => scheduleSave.flush();
    }, [isTextVisible, scheduleSave]),
  );
  useAppStateChange(() => scheduleSave.flush());

  return useMemo(
    () => ({
      getTopVerseId: () => topVerseIdRef.current,
      setTopVerseId: (verseId) => {
        if (verseId === topVerseIdRef.current) return;
        topVerseIdRef.current = verseId;
        scheduleSave(verseId);
      },
    }),
    [scheduleSave],
  );
}
