import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useSetting, useUpdateSettings } from '../../data/settings/settings-queries';
import { formatTimeOfDay } from '../../domain/reminder/reminder-time';
import { useServices } from '../../services/services-context';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useAppColorScheme } from '../../ui/theme';

export function ReminderTimeRow(): ReactElement {
  const { TimePicker, is24HourClock } = useServices();
  const reminderTime = useSetting('reminderTime');
  const updateSettings = useUpdateSettings();
  const colorScheme = useAppColorScheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Clock}
        title="Time"
        value={formatTimeOfDay(reminderTime, { is24HourClock: is24HourClock() })}
        aria-expanded={isPickerOpen}
        trailing={isPickerOpen ? <Icon icon={ChevronDown} color="textMuted" size={18} /> : undefined}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <TimePicker
          time={reminderTime}
          colorScheme={colorScheme}
          onTimeChange={(time) => updateSettings({ reminderTime: time })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
