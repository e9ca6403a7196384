import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useRef } from 'react';

import { useRecordHistoryEntry } from '../../data/history/history-queries';
import type { ChapterLocation } from '../../domain/verse-id';

/**
 * Records the chapter when its text appears, and again when its translation changes.
 * `translationId` is undefined while no text is shown.
 */
export function useHistoryRecording({ bookId, chapter }: ChapterLocation, translationId: string | undefined): void {
  const { mutate: recordHistoryEntry } = useRecordHistoryEntry();
  const recordedTranslationIdRef = useRef<string>(undefined);
  // A Reader lower in the stack also receives a change of translation, but the user has not opened it.
  // The deferred value keeps the write from delaying the first paint of the text.
  const isFocused = useDeferredValue(useIsFocused(), false);

  useEffect(() => {
    if (!isFocused || translationId === undefined || translationId === recordedTranslationIdRef.current) return;
    recordedTranslationIdRef.current = translationId;
    recordHistoryEntry({ bookId, chapter, translationId });
  }, [isFocused, bookId, chapter, translationId, recordHistoryEntry]);
}
