import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import type { TextEditor } from './use-text-editor';
import { useUnmount } from './use-unmount';
import { useAppStateChange } from '../../../services/use-app-state-change';

const AUTOSAVE_DEBOUNCE_MS = 600;
const AUTOSAVE_MAX_WAIT_MS = 5_000;

/** Saves after a pause in typing, when the app leaves the foreground, and when the editor closes. */
export function useAutosave(editor: TextEditor): void {
  const { draft, lengthStatus, hasUnsavedText, isClosing, saveText, announceDraft } = editor;
  // A covered editor sees the draft of a second editor above it, and must leave saving to that one.
  const isFocused = useIsFocused();

  // A cleared field is often the start of a rewrite, so it deletes the saved text only when the editor closes.
  function saveUnsavedText(): void {
    if (hasUnsavedText && !isClosing) void saveText();
  }

  const scheduleSave = useDebouncedCallback(saveUnsavedText, AUTOSAVE_DEBOUNCE_MS, { maxWait: AUTOSAVE_MAX_WAIT_MS });
  useEffect(() => {
    if (!hasUnsavedText || !isFocused) return;
    scheduleSave();
    // With no stored draft, a kill during the debounce interval would lose the edit.
    if (draft.hasWriteFailed) scheduleSave.flush();
  }, [draft.text, draft.hasWriteFailed, hasUnsavedText, isFocused, scheduleSave]);

  // Resuming retries a failed save, since the user may have left to free storage.
  useAppStateChange(() => {
    if (isFocused) saveUnsavedText();
  });
  useUnmount(() => {
    scheduleSave.cancel();
    if (lengthStatus.isOverLimit) announceDraft();
    else if (!isClosing) void saveText();
  });
}
