import { useState } from 'react';
import { PixelRatio, type LayoutChangeEvent } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from './tokens';

interface NarrowLayout {
  isNarrow: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * `isNarrow` is true once the view that receives `onLayout` measures less than `minWidth`.
 * `minWidth` applies at the default text size, and grows with the font scale of a control's label.
 */
export function useNarrowLayout(minWidth: number): NarrowLayout {
  const [isNarrow, setIsNarrow] = useState(false);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const fontScale = Math.min(PixelRatio.getFontScale(), MAX_CONTROL_FONT_SCALE);
    setIsNarrow(nativeEvent.layout.width < minWidth * Math.max(1, fontScale));
  }

  return { isNarrow, onLayout: handleLayout };
}
