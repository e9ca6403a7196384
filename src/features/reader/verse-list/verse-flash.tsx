import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../../ui/theme';

/** Includes the screen transition, during which the flash is already shown. */
const FADE_DELAY_MS = 1_400;
const FADE_DURATION_MS = 600;

/** Returns true until one flash duration after `isTextVisible` becomes true. */
export function useIsFlashActive(isTextVisible: boolean): boolean {
  const [isFlashActive, setIsFlashActive] = useState(true);
  useEffect(() => {
    if (!isTextVisible) return;
    const timeout = setTimeout(() => setIsFlashActive(false), FADE_DELAY_MS + FADE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isTextVisible]);
  return isFlashActive;
}

/** A background that fills its parent and then fades out. */
export function VerseFlash(): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.System });
    // By default Reduce Motion skips the delay as well as the fade, so the flash would never appear.
    opacity.set(withDelay(FADE_DELAY_MS, fade, ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      testID="verse-flash"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.searchMatch }, fadeStyle]}
    />
  );
}
