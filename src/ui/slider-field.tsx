import Slider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { useColors } from './theme';
import { MIN_TOUCH_SIZE } from './tokens';
import type { NumericRange } from '../domain/settings';

interface SliderFieldProps {
  label: string;
  value: number;
  /** `value` as the user reads it: "19 pt". */
  valueText: string;
  range: NumericRange;
  onValueChange: (value: number) => void;
  minimumIcon: ReactNode;
  maximumIcon: ReactNode;
}

export function SliderField({
  label,
  value,
  valueText,
  range,
  onValueChange,
  minimumIcon,
  maximumIcon,
}: SliderFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="secondary" color="text">
          {label}
        </AppText>
        <AppText variant="caption">{valueText}</AppText>
      </View>
      <View style={styles.control}>
        <View style={styles.endIcon}>{minimumIcon}</View>
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuenow={value}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          // The native sliders report 32-bit floats, such as 1.2000000476837158.
          onValueChange={(rawValue) => onValueChange(Number(rawValue.toFixed(2)))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.controlTrack}
          thumbTintColor={colors.accent}
          thumbSize={24}
          tapToSeek
          style={styles.slider}
        />
        <View style={styles.endIcon}>{maximumIcon}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  control: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  endIcon: { width: 24, alignItems: 'center' },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
