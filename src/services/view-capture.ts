import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Renders `view` to a PNG of exactly `size` pixels, and resolves to its data URI. */
  capturePng(view: View, size: PixelSize): Promise<string>;
}
