import type { ReactElement } from 'react';

import { Button } from './button';
import { ButtonRow } from './button-row';
import { DialogPanel } from './dialog-panel';
import { Overlay } from './overlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question that is shown while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Overlay label={title} backdrop="dimmed" onClose={onCancel}>
      <DialogPanel
        title={title}
        message={message}
        buttons={
          <ButtonRow>
            <Button variant="neutral" label={cancelLabel} onPress={onCancel} />
            <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
          </ButtonRow>
        }
      />
    </Overlay>
  );
}
