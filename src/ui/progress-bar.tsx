import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from './theme';
import { RADII } from './tokens';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** `value` and `maxValue` must be integers: the native accessibility value has no fractions. */
  value: number;
  maxValue: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, maxValue, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${(value / maxValue) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.controlTrack },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
