import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordCountList } from './record-count-list';
import { RestoreReport } from './restore-report';
import { useRestoreBackup } from '../../data/backup/backup-queries';
import { INITIAL_PROGRESS } from '../../data/backup/progress';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import type { Backup } from '../../domain/backup/backup';
import { countRecords } from '../../domain/backup/record-counts';
import { formatFailureMessage } from '../../domain/failure-message';
import { formatFullDate } from '../../domain/local-date';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { DialogPanel } from '../../ui/dialog-panel';
import { Overlay } from '../../ui/overlay';
import { ProgressBar } from '../../ui/progress-bar';

interface RestoreDialogProps {
  backup: Backup;
  onClose: () => void;
}

/** Shows the contents of `backup`, restores it on confirmation, and reports the result. */
export function RestoreDialog({ backup, onClose }: RestoreDialogProps): ReactElement {
  const backupRestore = useRestoreBackup(backup);
  const { data: result, error, isPending } = backupRestore;
  const restoreBackup = useExclusiveMutate(backupRestore);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const counts = countRecords(backup);

  function startRestore(): void {
    setProgress(INITIAL_PROGRESS);
    restoreBackup(setProgress);
  }

  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  const footer = isPending ? (
    <View style={styles.progress}>
      <AppText variant="control">Restoring…</AppText>
      <ProgressBar label="Restoring" value={progress.completedStepCount} maxValue={progress.stepCount} />
    </View>
  ) : (
    <ButtonRow>
      <Button variant="neutral" label="Cancel" onPress={onClose} />
      <Button label="Restore" onPress={startRestore} />
    </ButtonRow>
  );

  return (
    <Overlay label="Restore a backup" backdrop="static" onClose={closeUnlessPending}>
      {result ? (
        <RestoreReport result={result} onRetry={startRestore} onClose={onClose} />
      ) : (
        <DialogPanel title="Restore this backup?" buttons={footer}>
          {error && (
            <Banner isError icon={TriangleAlert} message={formatFailureMessage('Nothing was restored.', error)} />
          )}
          <AppText variant="secondary">
            {`Made on ${formatFullDate(backup.exportedAt)}. `}
            {counts.length === 0
              ? 'It holds only settings, which will replace yours.'
              : 'The items below will be added to what’s on this phone, and the backup’s settings will replace yours.'}
          </AppText>
          <RecordCountList counts={counts} />
        </DialogPanel>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 50, justifyContent: 'center', gap: 8 },
});
