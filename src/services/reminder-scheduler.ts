import type { Unsubscribe } from './subscription';
import type { Reminder } from '../domain/reminder/reminder';

/** Local notifications only. */
export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Resolves to true when permission is granted. */
  requestPermission(): Promise<boolean>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  listReminderIds(): Promise<string[]>;
  /** Calls `listener` once for each tapped reminder, including the tap that launched the app. */
  addTapListener(listener: (path: string) => void): Unsubscribe;
  openNotificationSettings(): Promise<void>;
  /** True on Android 12 and later, where reminders can be late until the user allows exact alarms. */
  readonly hasExactAlarmSetting: boolean;
  openExactAlarmSettings(): Promise<void>;
}
