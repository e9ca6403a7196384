import { toPng } from 'html-to-image';

import type { ViewCapture } from '../../src/services/view-capture';

export const browserViewCapture: ViewCapture = {
  async capturePng(view, { width, height }) {
    if (!(view instanceof HTMLElement)) throw new TypeError('view must be an HTMLElement');
    return toPng(view, { canvasWidth: width, canvasHeight: height, pixelRatio: 1 });
  },
};
