import { useState, type ReactElement } from 'react';

import { MAX_LESSON_TITLE_LENGTH, normalizeLessonTitle } from '../../domain/lessons/lesson';
import { AppText } from '../../ui/app-text';
import { AppTextInput } from '../../ui/app-text-input';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { DialogPanel } from '../../ui/dialog-panel';
import { Overlay } from '../../ui/overlay';
import { createStylesHook } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

interface LessonTitleDialogProps {
  heading: string;
  submitLabel: string;
  initialTitle?: string;
  isSaving: boolean;
  onSubmit: (title: string) => void;
  onCancel: () => void;
}

export function LessonTitleDialog(props: LessonTitleDialogProps): ReactElement {
  return (
    <Overlay label={props.heading} backdrop="static" onClose={props.onCancel}>
      <LessonTitleForm {...props} />
    </Overlay>
  );
}

// The text state lives inside the portal. Outside it, each keystroke would reach the input one render late.
function LessonTitleForm({
  heading,
  submitLabel,
  initialTitle = '',
  isSaving,
  onSubmit,
  onCancel,
}: LessonTitleDialogProps): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState(initialTitle);
  const title = normalizeLessonTitle(text);
  const isTooLong = title.length > MAX_LESSON_TITLE_LENGTH;
  const canSubmit = title !== '' && !isTooLong && !isSaving;

  function submitTitle(): void {
    if (canSubmit) onSubmit(title);
  }

  return (
    <DialogPanel
      title={heading}
      buttons={
        <ButtonRow>
          <Button variant="neutral" label="Cancel" onPress={onCancel} />
          <Button label={submitLabel} disabled={!canSubmit} onPress={submitTitle} />
        </ButtonRow>
      }
    >
      <AppTextInput
        aria-label="Lesson title"
        placeholder="Lesson title"
        autoFocus
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTitle}
        style={styles.input}
      />
      {isTooLong && (
        <AppText role="alert" variant="caption" color="danger">
          A title can have up to {MAX_LESSON_TITLE_LENGTH} characters.
        </AppText>
      )}
    </DialogPanel>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: 50,
    marginTop: 4,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
