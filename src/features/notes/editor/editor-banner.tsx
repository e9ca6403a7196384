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

interface EditorBannerProps {
  editor: TextEditor;
  isAutosaved: boolean;
}

/** The editor's most urgent message, if it has one. */
export function EditorBanner({ editor, isAutosaved }: EditorBannerProps): ReactElement | null {
  const { draft, lengthStatus, failureMessage } = editor;
  if (lengthStatus.isOverLimit) {
    const limit = formatCount(lengthStatus.limit, 'character');
    return <ErrorBanner message={`Too long. The limit is ${limit}.`} text={draft.text} />;
  }
  if (failureMessage !== null) return <ErrorBanner message={failureMessage} text={draft.text} />;
  if (isAutosaved) return null;
  if (draft.hasWriteFailed) {
    return <ErrorBanner message="Couldn’t keep a draft. Save before you leave." text={draft.text} />;
  }
  return draft.hasConflict || draft.isRecovered ? <DraftBanner editor={editor} /> : null;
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
