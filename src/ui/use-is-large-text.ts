import { useWindowDimensions } from 'react-native';

/** The window width divided by the font scale. Below it, a long word does not fit between a row's icon and control. */
const MIN_SCALED_WIDTH = 250;

/** True when the system text is so large for the window that a component must omit decoration or stack its parts. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
