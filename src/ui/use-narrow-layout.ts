import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface NarrowLayout {
  isNarrow: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** `isNarrow` is true once the view that receives `onLayout` measures less than `minWidth`. */
export function useNarrowLayout(minWidth: number): NarrowLayout {
  const [isNarrow, setIsNarrow] = useState(false);
  return { isNarrow, onLayout: ({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < minWidth) };
}
