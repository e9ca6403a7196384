import { mergeDraft } from '../../../data/drafts/draft-store';
import { isBlank } from '../../../domain/notes/note';
import { useServices } from '../../../services/services-context';
import { useUndoToast } from '../../../ui/use-undo-toast';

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
  const showUndoToast = useUndoToast();

  async function undoDeletion({ draftKey, savedText, fieldText, onRestore }: Deletion): Promise<void> {
    let restoredText = '';
    try {
      await onRestore();
      restoredText = savedText;
    } finally {
      // The draft receives whatever the database lacks: the unsaved edits, or the whole text after a failed restore.
      mergeDraft(keyValueStore, draftKey, { text: isBlank(fieldText) ? savedText : fieldText, baseText: restoredText });
    }
  }

  return (deletion) =>
    showUndoToast({
      message: `Deleted your ${deletion.itemName}`,
      failureSummary: `Couldn’t restore your ${deletion.itemName}.`,
      onUndo: () => undoDeletion(deletion),
    });
}
