import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import failOnConsole from 'jest-fail-on-console';

// Jest loads the CommonJS build of ReanimatedSwipeable, whose callbacks the worklets plugin does not recognize.
// Metro loads its source, so this message never appears on a phone.
failOnConsole({ silenceMessage: (message) => message.includes('are worklets and some are not') });
Error.stackTraceLimit = 12;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

// expo-router's testing library installs this mock, in which these exports are missing or not callable.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  isSharedValue: () => false,
  useAnimatedRef: () => () => {},
  useComposedEventHandler: () => () => {},
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
