import { mergeDraft } from '../../../data/drafts/draft-store';
import { formatFailureMessage } from '../../../domain/failure-message';
import { isBlank } from '../../../domain/notes/note';
import { useServices } from '../../../services/services-context';
import { useShowToast } from '../../../ui/toast';

interface Deletion {
  itemName: string;
  draftKey: string;
  savedText: string;
  /** The text of the field, which can hold unsaved edits. */
  fieldText: string;
  onRestore: () => Promise<void>;
}

/** Returns a function that announces a deletion with Undo. Undo works after the editor unmounts. */
export function useDeletionUndo(): (deletion: Deletion) => void {
  const { keyValueStore } = useServices();
  const showToast = useShowToast();

  function showFailure(deletion: Deletion, error: unknown): void {
    showToast({
      message: formatFailureMessage(`Couldn’t restore your ${deletion.itemName}.`, error),
      action: { label: 'Retry', onPress: () => undoDeletion(deletion) },
    });
  }

  async function undoDeletion(deletion: Deletion): Promise<void> {
    const { draftKey, savedText, fieldText, onRestore } = deletion;
    let restoredText = '';
    try {
      await onRestore();
      restoredText = savedText;
    } catch (error) {
      showFailure(deletion, error);
    }
    // The draft receives whatever the database lacks: the unsaved edits, or the whole text after a failed restore.
    try {
      mergeDraft(keyValueStore, draftKey, { text: isBlank(fieldText) ? savedText : fieldText, baseText: restoredText });
    } catch (error) {
      showFailure(deletion, error);
    }
  }

  return (deletion) =>
    showToast({
      message: `Deleted your ${deletion.itemName}`,
      action: { label: 'Undo', onPress: () => undoDeletion(deletion) },
    });
}
