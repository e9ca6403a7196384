import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './list-row';
import { createStylesHook } from './theme';
import { RADII, SHADOWS, TRANSITION_DURATION_MS } from './tokens';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isFlush'> {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

const THUMB_TRAVEL_DISTANCE = 20;

/** A row that is a switch as a whole, so it is one touch target and one accessibility element. */
export function SwitchRow({ isOn, onToggle, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_DISTANCE : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 51, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.controlTrack },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlThumb,
    boxShadow: SHADOWS.control,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
