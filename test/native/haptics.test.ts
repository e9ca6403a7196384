import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';

import { selectByPlatform } from './support/select-by-platform';
import { haptics } from '../../src/native/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

it('plays a light impact on iOS and view feedback on Android', () => {
  haptics.playLightImpact();

  expect(jest.mocked(impactAsync).mock.calls).toEqual(selectByPlatform({ ios: [['light']], android: [] }));
  expect(jest.mocked(performAndroidHapticsAsync).mock.calls).toEqual(
    selectByPlatform({ ios: [], android: [['context-click']] }),
  );
});
