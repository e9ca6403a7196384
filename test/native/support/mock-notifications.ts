// The subset of expo-notifications that src/native uses. The package's entry point needs native modules and cannot load.

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const setNotificationHandler = jest.fn<(handler: { handleNotification(): Promise<object> }) => void>();
export const setNotificationChannelAsync = jest.fn<(channelId: string) => Promise<{ importance: number }>>();
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const scheduleNotificationAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn<() => Promise<{ identifier: string }[]>>();
export const addNotificationResponseReceivedListener = jest.fn<(listener: (response: object) => void) => object>();
export const getLastNotificationResponse = jest.fn<() => object | null>();
export const clearLastNotificationResponse = jest.fn();
