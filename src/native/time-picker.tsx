import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatLocalDate } from '../domain/local-date';
import type { TimePickerProps } from '../services/time-picker';

function parseTime(time: string): Date {
  return parseISO(`${formatLocalDate(new Date())}T${time}`);
}

function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** The iOS picker. */
export function InlineTimePicker({ time, colorScheme, onTimeChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={parseTime(time)}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onTimeChange(formatTime(date))}
      style={styles.picker}
    />
  );
}

/** The Android picker. It avoids the library's component, which resets the open dialog when a callback prop changes. */
export function DialogTimePicker({ time, onTimeChange, onDismiss }: TimePickerProps): null {
  const handleDismiss = useEffectEvent(() => onDismiss());
  const handleConfirm = useEffectEvent((date: Date) => {
    onTimeChange(formatTime(date));
    onDismiss();
  });
  const getInitialValue = useEffectEvent(() => parseTime(time));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getInitialValue(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time').catch(console.warn);
    };
  }, []);

  return null;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
