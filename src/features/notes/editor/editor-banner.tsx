import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactElement } from 'react';

import type { TextEditor } from './use-text-editor';
import { formatCount } from '../../../domain/count-format';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { useShowToast } from '../../../ui/toast';

/** The editor's most urgent message, if it has one. */
export function EditorBanner({ editor }: { editor: TextEditor }): ReactElement | null {
  const errorMessage = getErrorMessage(editor);
  if (errorMessage !== null) return <ErrorBanner message={errorMessage} text={editor.draft.text} />;
  if (editor.draft.hasConflict || editor.draft.isRecovered) return <DraftBanner editor={editor} />;
  return null;
}

function getErrorMessage({ itemName, draft, lengthStatus, failureMessage }: TextEditor): string | null {
  if (lengthStatus.isOverLimit) {
    const excess = formatCount(lengthStatus.characterCount - lengthStatus.limit, 'character');
    return `This ${itemName} is ${excess} too long. Shorten it to save.`;
  }
  return failureMessage ?? (draft.hasWriteFailed ? 'Couldn’t keep a draft. Save before you leave.' : null);
}

/** Offers Copy, because the clipboard works when storage does not. */
function ErrorBanner({ message, text }: { message: string; text: string }): ReactElement {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const { mutate: copyText } = useMutation({
    mutationFn: () => clipboard.copyText(text),
    onSuccess: () => showToast({ message: 'Copied your text' }),
    meta: { failureSummary: 'Couldn’t copy your text.' },
  });
  return <Banner isError icon={CircleAlert} message={message} action={{ label: 'Copy', onPress: () => copyText() }} />;
}

function DraftBanner({ editor: { itemName, draft } }: { editor: TextEditor }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        icon={FilePen}
        message={draft.hasConflict ? `This ${itemName} changed. Your draft is added below it.` : 'Unsaved draft'}
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this draft?"
          message="The changes you haven’t saved will be lost."
          confirmLabel="Discard draft"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={draft.discardDraft}
        />
      )}
    </>
  );
}
