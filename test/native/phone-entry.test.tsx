import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { selectByPlatform } from './support/select-by-platform';
import { AppRoot } from '../../src/app-root';
import { createNativeServices } from '../../src/native/create-native-services';
import { archiveUserDatabase } from '../../src/native/database/archive-user-database';
import { openNativeDatabase } from '../../src/native/database/open-native-database';
import { systemUi } from '../../src/native/system-ui';
import { DialogTimePicker, InlineTimePicker } from '../../src/native/time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: (moduleId: number) => ({ moduleId }) } }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: async () => ({}) }));
jest.mock('expo-notifications', () => jest.requireActual('./support/mock-notifications'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true) }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }));
jest.mock('react-native-mmkv', () => jest.requireActual('./support/mock-mmkv'));
jest.mock('react-native-share', () => ({}));
jest.mock('../../assets/bible.db', () => 7);
jest.mock('../../src/app-root', () => ({ AppRoot: () => null }));
jest.mock('../../src/native/database/open-native-database', () => ({ openNativeDatabase: jest.fn() }));

beforeAll(() => {
  jest.requireActual('../../index');
});

it('registers AppRoot with the native adapters', () => {
  const [PhoneApp] = jest.mocked(registerRootComponent).mock.lastCall!;

  render(<PhoneApp />);

  expect(screen.UNSAFE_getByType(AppRoot).props).toEqual({
    createServices: createNativeServices,
    archiveUserDatabase,
    systemUi,
  });
});

it('retains the splash screen', () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it('registers the headless widget task', () => {
  expect(registerWidgetTaskHandler).toHaveBeenCalledTimes(1);
});

it('opens the database with the bundled Bible asset', async () => {
  await createNativeServices();

  expect(openNativeDatabase).toHaveBeenLastCalledWith({ moduleId: 7 });
});

it('supplies the inline time picker on iOS and the dialog on Android', async () => {
  const { TimePicker } = await createNativeServices();

  expect(TimePicker).toBe(selectByPlatform<unknown>({ ios: InlineTimePicker, android: DialogTimePicker }));
});
