import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useDeleteAllData } from './use-delete-all-data';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ListRow } from '../../ui/list-row';

export function DeleteAllRow(): ReactElement {
  const { isPending, mutate: deleteAllData } = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAllData();
  }

  return (
    <>
      <ListRow
        isDestructive
        icon={Trash}
        title="Delete all my data"
        trailing={null}
        disabled={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Delete all your data?"
          message={
            'This removes your notes, reflections, highlights, saved verses, lessons, history, searches, plan progress and settings from this phone, and turns off the reminder.\n\nIt can’t be undone. Backups you’ve saved elsewhere aren’t affected.'
          }
          confirmLabel="Delete all"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
