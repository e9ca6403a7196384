import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStylesHook, useColors } from '../../ui/theme';
import { useToastClearance } from '../../ui/toast';
import { RADII, SHADOWS } from '../../ui/tokens';

const BAR_HEIGHT = 58;
const FADE_HEIGHT = 24;
const MIN_MARGIN = 12;

/** Returns the height that the toolbar covers at the bottom of the screen. */
export function useToolbarHeight(): number {
  return FADE_HEIGHT + BAR_HEIGHT + Math.max(useSafeAreaInsets().bottom, MIN_MARGIN);
}

/** A pill above the home bar. The text fades out behind it. */
export function FloatingToolbar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const gradientId = useId();
  const height = useToolbarHeight();
  useToastClearance();
  return (
    <View style={[styles.container, { height }]}>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.4} stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.bar}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: FADE_HEIGHT,
    paddingHorizontal: MIN_MARGIN,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: 440,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
