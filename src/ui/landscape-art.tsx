import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { ArtBackground } from './tokens';

const SCENERY_WIDTH = 350;
const SCENERY_HEIGHT = 140;
/** The width of the disc and hills, divided by their height. Text stays above them. */
export const SCENERY_ASPECT_RATIO = SCENERY_WIDTH / SCENERY_HEIGHT;

/** Fills its parent with a gradient, and draws a disc and three hills along the bottom edge. */
export function LandscapeArt({ background }: { background: ArtBackground }): ReactElement {
  const gradientId = useId();
  const { gradientColors, discColor, hillColors } = background;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={gradientColors[0]} />
            <Stop offset={0.55} stopColor={gradientColors[1]} />
            <Stop offset={0.86} stopColor={gradientColors[2]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.scenery}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENERY_WIDTH} ${SCENERY_HEIGHT}`} preserveAspectRatio="none">
          <Circle cx={280} cy={46} r={44} fill={discColor} opacity={0.2} />
          <Circle cx={280} cy={46} r={24} fill={discColor} />
          <Path d="M0 48C30 36 58 35 92 43C136 54 168 66 222 63C268 60 312 52 350 44V140H0Z" fill={hillColors[0]} />
          <Path d="M0 80C46 78 78 66 128 69C182 72 214 88 268 87C300 86 326 80 350 74V140H0Z" fill={hillColors[1]} />
          <Path
            d="M0 108C40 99 82 97 128 103C178 110 216 116 268 113C298 111 326 107 350 103V140H0Z"
            fill={hillColors[2]}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The 1 pt overhang covers the row of gradient that pixel rounding can leave under the hills.
  scenery: { position: 'absolute', left: 0, bottom: -1, width: '100%', aspectRatio: SCENERY_ASPECT_RATIO },
});
