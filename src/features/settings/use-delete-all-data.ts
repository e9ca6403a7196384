import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUnmountOtherScreens } from './use-unmount-other-screens';
import { deleteAllUserRows } from '../../data/user-data/user-data-store';
import { USER_TABLES } from '../../data/user-tables';
import { formatFailureMessage } from '../../domain/failure-message';
import type { Services } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useShowToast } from '../../ui/toast';
import { cancelAllReminders } from '../reminder';
import { resetWidgets } from '../widgets';

/** Call it from a tab screen. The result holds the errors of the steps that follow the commit. */
export function useDeleteAllData(): UseMutationResult<unknown[], Error, void> {
  const services = useServices();
  const showToast = useShowToast();
  const unmountOtherScreens = useUnmountOtherScreens();
  return useMutation({
    onMutate: () => {
      // This replaces a pending Undo toast, whose action would insert deleted data again.
      showToast({ message: 'Deleting your data…' });
      unmountOtherScreens();
    },
    mutationFn: async () => {
      await deleteAllUserRows(services.database);
      return resetDeviceState(services);
    },
    onSuccess: (errors) => {
      const message =
        errors.length === 0
          ? 'All your data was deleted.'
          : formatFailureMessage('Your saved notes were deleted, but the app couldn’t finish the rest.', errors[0]);
      showToast({ message });
    },
    meta: { writtenTables: USER_TABLES, failureSummary: 'Nothing was deleted.' },
  });
}

/** Runs every step even when one fails, and returns the errors. The settings go first, so no reminder is rescheduled. */
async function resetDeviceState(services: Services): Promise<unknown[]> {
  const steps = [
    async () => services.keyValueStore.deleteAllKeys(),
    () => cancelAllReminders(services.reminderScheduler),
    () => resetWidgets(services.widgetStore),
    () => services.fileService.deleteResidualFiles(),
  ];
  const results = await Promise.allSettled(steps.map((runStep) => runStep()));
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
}
