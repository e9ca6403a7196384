import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../services/services-context';

type SystemSettingsPage = 'notifications' | 'exactAlarms';

/** Returns a function that opens a page of the system settings, and shows a message when it cannot. */
export function useOpenSystemSettings(): (page: SystemSettingsPage) => void {
  const { reminderScheduler } = useServices();
  const { mutate } = useMutation({
    mutationFn: (page: SystemSettingsPage) =>
      page === 'notifications'
        ? reminderScheduler.openNotificationSettings()
        : reminderScheduler.openExactAlarmSettings(),
    meta: { failureSummary: 'Couldn’t open your phone’s settings.' },
  });
  return mutate;
}
