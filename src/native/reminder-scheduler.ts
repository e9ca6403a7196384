import { set } from 'date-fns/set';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { parseLocalDate } from '../domain/local-date';
import type { ReminderTrigger } from '../domain/reminder/reminder';
import type { ReminderScheduler } from '../services/reminder-scheduler';
import type { Unsubscribe } from '../services/subscription';

const CHANNEL_ID = 'daily-reminder';
const ANDROID_12_API_LEVEL = 31;

/** Creates the Android channel when it is missing. Resolves to false when the user has blocked it. */
async function ensureChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

function buildTriggerInput(trigger: ReminderTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const { hour, minute } = trigger;
  if (trigger.type === 'daily') return { type: DAILY, channelId: CHANNEL_ID, hour, minute };

  const date = parseLocalDate(trigger.date);
  if (Platform.OS === 'android') {
    return { type: DATE, channelId: CHANNEL_ID, date: set(date, { hours: hour, minutes: minute }) };
  }
  // iOS implements DATE as a time interval, which fires at the wrong local time after a time-zone change.
  return { type: CALENDAR, year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate(), hour, minute };
}

function addTapListener(listener: (path: string) => void): Unsubscribe {
  let lastDeliveryKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The tap that launches the app can arrive both as the last response and as an event.
    const deliveryKey = `${notification.request.identifier}:${notification.date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;

    const path = notification.request.content.data?.path;
    if (typeof path === 'string') listener(path);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  const packageName = Constants.expoConfig?.android?.package;

  // Without a handler, a reminder that fires while the app is in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    addTapListener,
    async hasPermission() {
      const { granted } = await Notifications.getPermissionsAsync();
      return granted && (await ensureChannel());
    },
    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      const isChannelEnabled = await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return granted && isChannelEnabled;
    },
    async scheduleReminder({ id, title, body, path, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path }, sound: true },
        trigger: buildTriggerInput(trigger),
      });
    },
    cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
    async listReminderIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async openNotificationSettings() {
      if (Platform.OS === 'ios') return Linking.openSettings();
      await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: { 'android.provider.extra.APP_PACKAGE': packageName },
      });
    },
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${packageName}` });
    },
  };
}
