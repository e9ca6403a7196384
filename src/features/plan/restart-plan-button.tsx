import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { useRestartPlan } from '../../data/plan/plan-queries';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';

export function RestartPlanButton({ onConfirm }: { onConfirm?: () => void }): ReactElement {
  const { mutate: restartPlan } = useRestartPlan();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleConfirm(): void {
    setIsDialogOpen(false);
    restartPlan();
    onConfirm?.();
  }

  return (
    <>
      <Button variant="secondary" icon={RotateCcw} label="Restart" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          title="Restart the plan?"
          message="This clears every checkmark and takes you back to day 1. Your notes and highlights stay."
          confirmLabel="Restart plan"
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
