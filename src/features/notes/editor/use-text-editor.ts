import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDeletionUndo } from './use-deletion-undo';
import { useDraft, type DraftState } from '../../../data/drafts/use-draft';
import { formatFailureMessage } from '../../../domain/failure-message';
import { getLengthStatus, type LengthStatus } from '../../../domain/notes/length-limit';
import { isBlank } from '../../../domain/notes/note';
import { useServices } from '../../../services/services-context';
import { useShowToast } from '../../../ui/toast';
import { useNavigateBack } from '../../../ui/use-navigate-back';

export interface TextEditorOptions {
  /** The lowercase noun in messages, such as "note". */
  itemName: string;
  /** Identifies the stored draft. It must not change while the editor is mounted. */
  draftKey: string;
  /** The current text in the database. Empty when there is none. */
  savedText: string;
  maxLength: number;
  /** Writes `text`, which is empty for a deletion. The editor shows a rejection. */
  onSave: (text: string) => Promise<void>;
  /** Reverses a deletion. Undo calls the function that was passed before the deletion. */
  onRestore: () => Promise<void>;
}

export interface TextEditor {
  itemName: string;
  savedText: string;
  draft: DraftState;
  lengthStatus: LengthStatus;
  /** True when the field holds text that the database lacks. */
  hasUnsavedText: boolean;
  /** True when the user removed all of the saved text from the field. */
  isCleared: boolean;
  /** True from a press on Save or Delete, unless that write fails. */
  isClosing: boolean;
  /** Set from a failed write until the next successful one. */
  failureMessage: string | null;
  /** Saves the field, or deletes the saved text when the field is blank. Resolves to false when that is not done. */
  saveText: () => Promise<boolean>;
  /** Tells the user that closing the editor left a draft, when it did. */
  announceDraft: () => void;
  saveAndClose: () => void;
  deleteAndClose: () => void;
}

export function useTextEditor(options: TextEditorOptions): TextEditor {
  const { itemName, draftKey, savedText, maxLength, onSave, onRestore } = options;
  const { haptics } = useServices();
  const navigation = useNavigation();
  const navigateBack = useNavigateBack();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const offerUndo = useDeletionUndo();
  const draft = useDraft(draftKey, savedText);
  const [status, setStatus] = useState<'editing' | 'writing' | 'finished'>('editing');
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const lengthStatus = getLengthStatus(draft.text, savedText, maxLength);
  const hasUnsavedText = !isBlank(draft.text) && draft.text !== savedText;
  const isCleared = isBlank(draft.text) && savedText !== '';

  // During a slow write the user can go back or open another screen, and neither of those screens must close.
  useEffect(() => {
    if (status === 'finished' && isFocused) navigateBack();
  }, [status, isFocused, navigateBack]);

  // A screen above this one can open a second editor for the same text.
  const reloadDraft = useEffectEvent(draft.reloadDraft);
  useEffect(() => {
    if (isFocused) reloadDraft();
  }, [isFocused]);

  async function writeText(text: string, failureSummary: string): Promise<boolean> {
    try {
      await draft.commitText(text, onSave);
      setFailureMessage(null);
      return true;
    } catch (error) {
      const message = formatFailureMessage(failureSummary, error);
      setFailureMessage(message);
      if (!navigation.isFocused()) showToast({ message });
      return false;
    }
  }

  async function deleteText(): Promise<boolean> {
    const isDeleted = await writeText('', `Couldn’t delete your ${itemName}.`);
    if (isDeleted) offerUndo({ itemName, draftKey, savedText, fieldText: draft.text, onRestore });
    return isDeleted;
  }

  async function saveText(): Promise<boolean> {
    if (isCleared) return deleteText();
    if (!hasUnsavedText) return true;
    if (lengthStatus.isOverLimit) return false;
    return writeText(draft.text, `Couldn’t save your ${itemName}.`);
  }

  function announceDraft(): void {
    const isDraftKept = hasUnsavedText && !draft.hasWriteFailed && status === 'editing';
    if (isDraftKept) showToast({ message: `Kept your ${itemName} as a draft` });
  }

  async function writeAndClose(write: () => Promise<boolean>): Promise<void> {
    if (status !== 'editing') return;
    setStatus('writing');
    if (await write()) {
      haptics.playLightImpact();
      setStatus('finished');
    } else {
      // On a small screen, the failure message does not fit above the keyboard.
      Keyboard.dismiss();
      setStatus('editing');
    }
  }

  return {
    itemName,
    savedText,
    draft,
    lengthStatus,
    hasUnsavedText,
    isCleared,
    isClosing: status !== 'editing',
    failureMessage,
    saveText,
    announceDraft,
    saveAndClose: () => void writeAndClose(saveText),
    deleteAndClose: () => void writeAndClose(deleteText),
  };
}
