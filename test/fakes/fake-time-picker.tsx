import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/time-picker';

/** Takes HH:mm through `fireEvent.changeText`. */
export function FakeTimePicker({ time, onTimeChange }: TimePickerProps) {
  return <TextInput aria-label="Reminder time" value={time} onChangeText={onTimeChange} />;
}
