import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { createStylesHook } from './theme';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SHADOWS } from './tokens';
import { Touchable } from './touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onValueChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant={isSelected ? 'reference' : 'control'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.tile, backgroundColor: colors.surfaceMuted },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.tile - 3 },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.control },
  label: { textAlign: 'center' },
}));
