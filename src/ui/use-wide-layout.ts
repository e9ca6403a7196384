import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface WideLayout {
  isWide: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Wider than any phone in portrait. */
const MIN_WIDE_WIDTH = 560;

/** `isWide` is true once the view that receives `onLayout` measures as wide as a tablet's column. */
export function useWideLayout(): WideLayout {
  const [isWide, setIsWide] = useState(false);
  return { isWide, onLayout: ({ nativeEvent }) => setIsWide(nativeEvent.layout.width >= MIN_WIDE_WIDTH) };
}
