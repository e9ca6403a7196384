import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import type { ReactElement } from 'react';

import { ReminderTimeRow } from './reminder-time-row';
import { useOpenSystemSettings } from './use-open-system-settings';
import { useReminderToggle } from './use-reminder-toggle';
import { useSetting, useUpdateSettings } from '../../data/settings/settings-queries';
import { useServices } from '../../services/services-context';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { SwitchRow } from '../../ui/switch-row';

/** The Reminder section of Settings. */
export function ReminderSettings(): ReactElement {
  const { reminderScheduler } = useServices();
  const { isOn, isPermissionDenied, toggleReminder, dismissDenial } = useReminderToggle();
  const reminderEnabled = useSetting('reminderEnabled');
  const reminderShowsVerse = useSetting('reminderShowsVerse');
  const updateSettings = useUpdateSettings();
  const openSystemSettings = useOpenSystemSettings();

  function handleOpenSettings(): void {
    dismissDenial();
    openSystemSettings('notifications');
  }

  return (
    <>
      <SectionHeader title="Reminder" />
      <ListGroup>
        <SwitchRow icon={Bell} title="Daily reminder" isOn={isOn} onToggle={toggleReminder} />
        <ReminderTimeRow />
        {reminderEnabled && (
          <SwitchRow
            icon={MessageSquareQuote}
            title="Show the verse in the reminder"
            isOn={reminderShowsVerse}
            onToggle={(shouldShowVerse) => updateSettings({ reminderShowsVerse: shouldShowVerse })}
          />
        )}
        {reminderEnabled && reminderScheduler.hasExactAlarmSetting && (
          <ListRow
            icon={AlarmClock}
            title="Get reminders on time"
            subtitle="Allow “Alarms & reminders”, or Android may deliver them late"
            onPress={() => openSystemSettings('exactAlarms')}
          />
        )}
      </ListGroup>
      {isPermissionDenied && (
        <ConfirmDialog
          title="Notifications are off"
          message="Allow notifications for this app in your phone’s settings, then turn the reminder on again."
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={handleOpenSettings}
          onCancel={dismissDenial}
        />
      )}
    </>
  );
}
