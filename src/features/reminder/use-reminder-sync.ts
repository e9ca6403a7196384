import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { syncReminders } from './reminder-sync';
import { useOpenSystemSettings } from './use-open-system-settings';
import { useSetting } from '../../data/settings/settings-queries';
import { useServices } from '../../services/services-context';
import { useAppStateChange } from '../../services/use-app-state-change';
import { useCurrentDate } from '../../services/use-current-date';
import { useShowToast } from '../../ui/toast';

/**
 * Reschedules the reminders on open, on resume, on a new date and when a reminder setting changes,
 * and opens the verse of a tapped reminder. Mount it once, in the root layout.
 */
export function useReminderSync(): void {
  const { keyValueStore, reminderScheduler } = useServices();
  const reminderEnabled = useSetting('reminderEnabled');
  const reminderTime = useSetting('reminderTime');
  const reminderShowsVerse = useSetting('reminderShowsVerse');
  const currentDate = useCurrentDate();
  const openSystemSettings = useOpenSystemSettings();
  const showToast = useShowToast();

  const { mutate: startSync } = useMutation({
    mutationFn: () => syncReminders(reminderScheduler, keyValueStore),
    onSuccess: ({ wasPermissionMissing }) => {
      if (!wasPermissionMissing) return;
      showToast({
        message: 'Your daily reminder is off because notifications aren’t allowed.',
        action: { label: 'Allow', onPress: () => openSystemSettings('notifications') },
      });
    },
    meta: { failureSummary: 'Couldn’t update your daily reminder.' },
  });

  useEffect(() => {
    startSync();
  }, [startSync, reminderEnabled, reminderTime, reminderShowsVerse, currentDate]);
  useAppStateChange((status) => {
    if (status === 'active') startSync();
  });

  useEffect(() => reminderScheduler.addTapListener((path) => router.navigate(path)), [reminderScheduler]);
}
