import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../services/view-capture';

export const viewCapture: ViewCapture = {
  capturePng(view, { width, height }) {
    // react-native-view-shot takes `width` and `height` in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(view, {
      format: 'png',
      result: 'data-uri',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
  },
};
