import type { Unsubscribe } from './subscription';

/** `hour` and `minute` are local wall-clock time. `date` is a local calendar date, as YYYY-MM-DD. */
export type ReminderTrigger =
  { type: 'daily'; hour: number; minute: number } | { type: 'dated'; date: string; hour: number; minute: number };

export interface Reminder {
  /** Scheduling an `id` that is already scheduled replaces that reminder. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  trigger: ReminderTrigger;
}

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
