import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { systemUi } from '../../src/native/system-ui';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

it.each([
  { appearance: 'system', expectedScheme: 'unspecified' },
  { appearance: 'light', expectedScheme: 'light' },
  { appearance: 'dark', expectedScheme: 'dark' },
] as const)('sets the color scheme $expectedScheme for $appearance', ({ appearance, expectedScheme }) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemUi.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('sets the root background color', () => {
  systemUi.setRootBackgroundColor('#131614');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#131614');
});

it('hides the splash screen', () => {
  systemUi.hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});
