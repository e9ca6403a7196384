import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import { selectByPlatform } from './support/select-by-platform';
import appConfig from '../../app.config';
import * as notifications from './support/mock-notifications';
import type { Reminder } from '../../src/domain/reminder/reminder';
import { createReminderScheduler } from '../../src/native/reminder-scheduler';
import type { ReminderScheduler } from '../../src/services/reminder-scheduler';

jest.mock('expo-constants', () => jest.requireActual('./support/mock-constants'));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('./support/mock-notifications'));

const PACKAGE_NAME = appConfig.android!.package!;

const REMINDER: Reminder = {
  id: 'reminder-1',
  title: 'Daily Reflection',
  body: 'Isaiah 26:3',
  path: '/today?date=2027-01-09',
  trigger: { type: 'daily', hour: 7, minute: 30 },
};

let scheduler: ReminderScheduler;

beforeEach(() => {
  jest.clearAllMocks();
  notifications.setNotificationChannelAsync.mockResolvedValue({ importance: notifications.AndroidImportance.DEFAULT });
  scheduler = createReminderScheduler();
});

describe('scheduling', () => {
  it('schedules a daily trigger with the id, text and path', async () => {
    await scheduler.scheduleReminder(REMINDER);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        title: 'Daily Reflection',
        body: 'Isaiah 26:3',
        data: { path: '/today?date=2027-01-09' },
        sound: true,
      },
      trigger: { type: 'daily', channelId: 'daily-reminder', hour: 7, minute: 30 },
    });
  });

  it('schedules a dated reminder with a calendar trigger on iOS and a date trigger on Android', async () => {
    await scheduler.scheduleReminder({
      ...REMINDER,
      trigger: { type: 'dated', date: '2027-01-09', hour: 7, minute: 30 },
    });

    const expectedTrigger = selectByPlatform<object>({
      ios: { type: 'calendar', year: 2027, month: 1, day: 9, hour: 7, minute: 30 },
      android: { type: 'date', channelId: 'daily-reminder', date: new Date(2027, 0, 9, 7, 30) },
    });
    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ trigger: expectedTrigger }),
    );
  });

  it('cancels a reminder by id', async () => {
    await scheduler.cancelReminder('reminder-1');

    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });

  it('lists the scheduled ids', async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'reminder-1' }]);

    expect(await scheduler.listReminderIds()).toEqual(['reminder-1']);
  });

  it('shows a reminder that fires in the foreground', async () => {
    const [handler] = notifications.setNotificationHandler.mock.lastCall!;

    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('permission', () => {
  it('requests alerts and sound, and no badge', async () => {
    await scheduler.requestPermission();

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } });
  });

  it('creates the channel before the permission prompt, on Android only', async () => {
    let channelIdsAtPrompt: string[] | undefined;
    notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIdsAtPrompt = notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
      return { granted: true };
    });

    await scheduler.requestPermission();

    expect(channelIdsAtPrompt).toEqual(selectByPlatform({ ios: [], android: ['daily-reminder'] }));
  });

  it.each([true, false])('resolves requestPermission to the granted value %s', async (granted) => {
    notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted });

    expect(await scheduler.requestPermission()).toBe(granted);
  });

  it.each([true, false])('resolves hasPermission to the granted value %s', async (granted) => {
    notifications.getPermissionsAsync.mockResolvedValueOnce({ granted });

    expect(await scheduler.hasPermission()).toBe(granted);
  });

  it('has no permission on Android when the channel is blocked', async () => {
    notifications.setNotificationChannelAsync.mockResolvedValue({ importance: notifications.AndroidImportance.NONE });

    expect(await scheduler.hasPermission()).toBe(selectByPlatform({ ios: true, android: false }));
  });
});

describe('taps', () => {
  const listener = jest.fn();

  function createResponse(deliveredAt: number): object {
    const request = { identifier: 'reminder-1', content: { data: { path: '/today' } } };
    return { notification: { date: deliveredAt, request } };
  }

  function emitResponse(response: object): void {
    const [handleResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
    handleResponse(response);
  }

  it('reports the path of a tapped reminder', () => {
    scheduler.addTapListener(listener);

    emitResponse(createResponse(1));

    expect(listener.mock.calls).toEqual([['/today']]);
  });

  it('reports the tap that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(1));

    scheduler.addTapListener(listener);

    expect(listener.mock.calls).toEqual([['/today']]);
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(1));
    scheduler.addTapListener(listener);

    emitResponse(createResponse(1));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports each delivery of a repeating reminder', () => {
    scheduler.addTapListener(listener);

    emitResponse(createResponse(1));
    emitResponse(createResponse(2));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('clears the last response, so a later listener does not receive it', () => {
    scheduler.addTapListener(listener);

    emitResponse(createResponse(1));

    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('removes the subscription on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    notifications.addNotificationResponseReceivedListener.mockReturnValueOnce(subscription);
    const unsubscribe = scheduler.addTapListener(listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('system settings', () => {
  it('opens the app settings on iOS and the notification settings on Android', async () => {
    await scheduler.openNotificationSettings();

    const androidIntent = [
      'android.settings.APP_NOTIFICATION_SETTINGS',
      { extra: { 'android.provider.extra.APP_PACKAGE': PACKAGE_NAME } },
    ];
    expect(Linking.openSettings).toHaveBeenCalledTimes(selectByPlatform({ ios: 1, android: 0 }));
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual(selectByPlatform({ ios: [], android: [androidIntent] }));
  });

  it("opens the exact-alarm setting for the app's package", async () => {
    await scheduler.openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: `package:${PACKAGE_NAME}`,
    });
  });

  it.each([
    { version: 30, ios: false, android: false },
    { version: 31, ios: false, android: true },
  ])('has an exact-alarm setting only from Android API level 31 (version $version)', ({ version, ...expected }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(createReminderScheduler().hasExactAlarmSetting).toBe(selectByPlatform(expected));
  });
});
