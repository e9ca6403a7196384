import { useMutation } from '@tanstack/react-query';

import { useSetting, useUpdateSettings } from '../../data/settings/settings-queries';
import { useServices } from '../../services/services-context';

interface ReminderToggle {
  /** Also true while the permission request is pending, so that the switch responds at once. */
  isOn: boolean;
  isPermissionDenied: boolean;
  toggleReminder: (shouldEnable: boolean) => void;
  dismissDenial: () => void;
}

/** Stores `reminderEnabled` only after permission is granted. `useReminderSync` then schedules the reminders. */
export function useReminderToggle(): ReminderToggle {
  const { reminderScheduler } = useServices();
  const reminderEnabled = useSetting('reminderEnabled');
  const updateSettings = useUpdateSettings();
  const permissionRequest = useMutation({
    mutationFn: () => reminderScheduler.requestPermission(),
    meta: { failureSummary: 'Couldn’t turn on the reminder.' },
  });

  function toggleReminder(shouldEnable: boolean): void {
    if (shouldEnable) {
      permissionRequest.mutate(undefined, { onSuccess: (isGranted) => updateSettings({ reminderEnabled: isGranted }) });
      return;
    }
    // reset() detaches onSuccess, so a request that is still pending cannot enable the reminder afterward.
    permissionRequest.reset();
    updateSettings({ reminderEnabled: false });
  }

  return {
    isOn: reminderEnabled || permissionRequest.isPending,
    isPermissionDenied: permissionRequest.data === false,
    toggleReminder,
    dismissDenial: permissionRequest.reset,
  };
}
