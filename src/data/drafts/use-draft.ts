import { useEffect, useRef, useState } from 'react';

import { deleteDraft, getStoredDraft, writeDraft } from './draft-store';
import { hasDraftConflict, resolveDraftText, type Draft } from '../../domain/notes/draft';
import { useServices } from '../../services/services-context';
import { useAppStateChange } from '../../services/use-app-state-change';
import { useStoredValue } from '../stored-value';

export interface DraftState {
  /** The text of the field. */
  text: string;
  /** True until the user edits a draft that an earlier visit left. */
  isRecovered: boolean;
  /** True when `text` joins the draft and a saved text that changed after the draft began. */
  hasConflict: boolean;
  /** True while the latest edit exists only in memory. */
  hasWriteFailed: boolean;
  setText: (text: string) => void;
  discardDraft: () => void;
  /** Replaces the text in memory with the stored draft, which another editor for `draftKey` can change. */
  reloadDraft: () => void;
  /** Passes `text` to `saveText`, then reduces the draft to the edits made since. Rejects when `saveText` does. */
  commitText: (text: string, saveText: (text: string) => Promise<void>) => Promise<void>;
}

/** Holds the edits to `savedText`, and stores each one under `draftKey`, which must not change while mounted. */
export function useDraft(draftKey: string, savedText: string): DraftState {
  const { keyValueStore } = useServices();
  const storedDraft = useStoredValue(getStoredDraft(draftKey));
  const [localDraft, setLocalDraft] = useState<Draft | null>(null);
  const [committedTexts, setCommittedTexts] = useState<readonly string[]>([]);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const latestTextRef = useRef('');

  // A savedText that commitText wrote is the draft's new base. Any other change, such as an Undo, is a conflict.
  if (localDraft && localDraft.baseText !== savedText && committedTexts.includes(savedText)) {
    setLocalDraft({ ...localDraft, baseText: savedText });
    setCommittedTexts(committedTexts.slice(committedTexts.indexOf(savedText) + 1));
  }

  const draft = localDraft ?? storedDraft;
  const text = resolveDraftText(draft, savedText);
  const isStoredOnly = localDraft === null && storedDraft !== null;

  // The app can be killed after a save and before its draft is deleted.
  const isRedundant = isStoredOnly && text === savedText;
  useEffect(() => {
    if (isRedundant) deleteDraft(keyValueStore, draftKey);
  }, [isRedundant, keyValueStore, draftKey]);

  function persistDraft(newDraft: Draft): void {
    try {
      writeDraft(keyValueStore, draftKey, newDraft);
      setHasWriteFailed(false);
    } catch {
      setHasWriteFailed(true);
    }
  }

  // The user may have left the app to free storage.
  useAppStateChange(() => {
    if (hasWriteFailed && localDraft) persistDraft(localDraft);
  });

  function setText(inputText: string): void {
    // expo-sqlite binds a C string on iOS, so a pasted NUL character would truncate the saved text.
    const newDraft = { text: inputText.replaceAll('\0', ''), baseText: savedText };
    latestTextRef.current = newDraft.text;
    setLocalDraft(newDraft);
    persistDraft(newDraft);
  }

  function discardDraft(): void {
    setLocalDraft(null);
    setHasWriteFailed(false);
    deleteDraft(keyValueStore, draftKey);
  }

  function reloadDraft(): void {
    if (!hasWriteFailed) setLocalDraft(null);
  }

  async function commitText(newText: string, saveText: (text: string) => Promise<void>): Promise<void> {
    latestTextRef.current = newText;
    setLocalDraft((current) => (current?.baseText === savedText ? current : { text, baseText: savedText }));
    setCommittedTexts((texts) => [...texts, newText]);
    await saveText(newText);
    persistDraft({ text: latestTextRef.current, baseText: newText });
  }

  return {
    text,
    isRecovered: isStoredOnly && !isRedundant,
    hasConflict: hasDraftConflict(draft, savedText) && text !== savedText && text !== draft?.text,
    hasWriteFailed,
    setText,
    discardDraft,
    reloadDraft,
    commitText,
  };
}
