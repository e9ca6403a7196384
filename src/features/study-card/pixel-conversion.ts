import { PixelRatio } from 'react-native';

export function convertPixelsToPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}
