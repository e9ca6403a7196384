import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { EditorLayout, type EditorContent } from './editor-layout';
import { useTextEditor, type TextEditorOptions } from './use-text-editor';
import { useUnmount } from './use-unmount';
import { Button } from '../../../ui/button';

export type PassageEditorProps = TextEditorOptions & EditorContent;

/** A screen that edits the user's text on a passage, with Save and Delete. Leaving without Save keeps a draft. */
export function PassageEditor(props: PassageEditorProps): ReactElement {
  const editor = useTextEditor(props);
  // Fixed at mount, so that Delete does not appear during the closing transition after the first Save.
  const [hadSavedText] = useState(editor.savedText !== '');

  useUnmount(editor.announceDraft);

  return (
    <EditorLayout {...props} editor={editor}>
      {hadSavedText && <Button variant="dangerSecondary" icon={Trash} label="Delete" onPress={editor.deleteAndClose} />}
      <Button icon={Check} label="Save" disabled={editor.lengthStatus.isOverLimit} onPress={editor.saveAndClose} />
    </EditorLayout>
  );
}
