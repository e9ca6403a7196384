import type { ReactElement } from 'react';

import type { TimePickerProps } from '../../src/services/time-picker';
import { COLORS, FONTS, RADII } from '../../src/ui/tokens';

export function BrowserTimePicker({ time, colorScheme, onTimeChange }: TimePickerProps): ReactElement {
  const colors = COLORS[colorScheme];
  return (
    <input
      type="time"
      aria-label="Reminder time"
      defaultValue={time}
      onChange={({ target }) => target.value !== '' && onTimeChange(target.value)}
      style={{
        alignSelf: 'center',
        margin: 12,
        padding: '12px 16px',
        border: 0,
        borderRadius: RADII.field,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme,
        font: `20px ${FONTS.sansMedium}`,
      }}
    />
  );
}
