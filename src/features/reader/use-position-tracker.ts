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

/**
 * While `isTextVisible`, the top verse is also stored as the position for "Continue reading".
 * `initialVerseId` can change with the translation, and applies until another verse is scrolled to the top.
 */
export function usePositionTracker(initialVerseId: number, isTextVisible: boolean): PositionTracker {
  const scrolledVerseIdRef = useRef<number | null>(null);
  const getTopVerseId = useCallback(() => scrolledVerseIdRef.current ?? initialVerseId, [initialVerseId]);
  const savePosition = useSaveReadingPosition();
  const scheduleSave = useDebouncedCallback(savePosition, SAVE_DEBOUNCE_MS);

  // Another Reader above this one in the stack overwrites the position, so each focus stores it again.
  useFocusEffect(
    useCallback(() => {
      if (isTextVisible) scheduleSave(getTopVerseId());
      return () => scheduleSave.flush();
    }, [isTextVisible, getTopVerseId, scheduleSave]),
  );
  useAppStateChange(() => scheduleSave.flush());

  return useMemo(
    () => ({
      getTopVerseId,
      setTopVerseId: (verseId) => {
        if (verseId === getTopVerseId()) return;
        scrolledVerseIdRef.current = verseId === initialVerseId ? null : verseId;
        scheduleSave(verseId);
      },
    }),
    [initialVerseId, getTopVerseId, scheduleSave],
  );
}
