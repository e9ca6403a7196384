import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { selectByPlatform } from './support/select-by-platform';
import { viewCapture } from '../../src/native/view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('requests a PNG data URI, sized in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const viewRef = createRef<View>();
  render(<View ref={viewRef} />);

  await viewCapture.capturePng(viewRef.current!, { width: 1080, height: 1350 });

  expect(captureRef).toHaveBeenCalledWith(viewRef.current, {
    format: 'png',
    result: 'data-uri',
    ...selectByPlatform({ ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } }),
  });
});
