import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeRejection } from './rejection-description';
import { RestoreDialog } from './restore-dialog';
import { SectionFootnote } from './section-footnote';
import { usePickBackup } from '../../data/backup/backup-queries';
import { useExclusiveMutate } from '../../data/use-exclusive-mutate';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useColors } from '../../ui/theme';

export function RestoreSection(): ReactElement {
  const backupPick = usePickBackup();
  const { data: pickedBackup, isPending, reset: discardPickedBackup } = backupPick;
  const pickBackup = useExclusiveMutate(backupPick);
  const colors = useColors();
  return (
    <>
      <SectionHeader title="Restore" />
      <ListGroup>
        <ListRow
          icon={ArchiveRestore}
          title="Restore from backup"
          subtitle="Choose a backup file"
          trailing={
            isPending ? <ActivityIndicator accessibilityLabel="Checking the file" color={colors.accent} /> : undefined
          }
          disabled={isPending}
          onPress={() => pickBackup()}
        />
      </ListGroup>
      <SectionFootnote>
        Restoring adds to what’s on this phone. If a note is different in the backup, you keep both texts.
      </SectionFootnote>
      {pickedBackup?.status === 'valid' && <RestoreDialog backup={pickedBackup.backup} onClose={discardPickedBackup} />}
      {pickedBackup && pickedBackup.status !== 'valid' && (
        <ConfirmDialog
          {...describeRejection(pickedBackup, pickedBackup.fileName)}
          cancelLabel="Close"
          confirmLabel="Choose a file"
          onConfirm={() => pickBackup()}
          onCancel={discardPickedBackup}
        />
      )}
    </>
  );
}
