import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps `children` above the keyboard. It must reach the bottom of the window,
 * and `children` must include the bottom safe area, as `BottomBar` does.
 */
export function KeyboardSafeView({ children }: PropsWithChildren): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  // height is a translation: 0 when the keyboard is closed, and negative when it is open.
  const { height } = useReanimatedKeyboardAnimation();
  const keyboardPadding = useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -height.value - bottomInset) }));
  return (
    <Animated.View pointerEvents="box-none" style={[styles.container, keyboardPadding]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
