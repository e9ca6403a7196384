import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent, type ViewProps } from 'react-native';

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

/** On iOS, the library's view hides its UISlider from VoiceOver and is not adjustable itself. */
const IS_NATIVE_SLIDER_ACCESSIBLE = Platform.OS !== 'ios';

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

  // The native sliders report 32-bit floats, such as 1.2000000476837158.
  function handleValueChange(rawValue: number): void {
    onValueChange(round(rawValue, 2));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? range.step : -range.step;
    handleValueChange(clamp(value + step, range.min, range.max));
  }

  const descriptionProps = { accessibilityLabel: label, accessibilityValue: { text: valueText } };
  const adjustableProps: ViewProps = {
    ...descriptionProps,
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: handleAccessibilityAction,
  };

  return (
    <View {...(!IS_NATIVE_SLIDER_ACCESSIBLE && adjustableProps)}>
      <View style={styles.labels}>
        <AppText variant="secondary" color="text">
          {label}
        </AppText>
        <AppText variant="caption">{valueText}</AppText>
      </View>
      <View style={styles.control}>
        <View style={styles.endIcon}>{minimumIcon}</View>
        <Slider
          {...(IS_NATIVE_SLIDER_ACCESSIBLE && descriptionProps)}
          aria-valuenow={value}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          onValueChange={handleValueChange}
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
