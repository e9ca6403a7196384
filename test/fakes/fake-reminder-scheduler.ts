import { ListenerSet } from './listener-set';
import type { Reminder } from '../../src/domain/reminder/reminder';
import type { ReminderScheduler } from '../../src/services/reminder-scheduler';

/** Records the scheduled triggers in memory. */
export class FakeReminderScheduler implements ReminderScheduler {
  isPermissionGranted = true;
  hasExactAlarmSetting = false;
  permissionRequestCount = 0;
  reminders: Reminder[] = [];
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  private readonly tapListeners = new ListenerSet<string>();
  private pendingTapPath: string | null = null;

  async hasPermission() {
    return this.isPermissionGranted;
  }

  async requestPermission() {
    this.permissionRequestCount++;
    return this.isPermissionGranted;
  }

  async scheduleReminder(reminder: Reminder) {
    this.reminders = [...this.reminders.filter(({ id }) => id !== reminder.id), reminder];
  }

  async cancelReminder(reminderId: string) {
    this.reminders = this.reminders.filter(({ id }) => id !== reminderId);
  }

  async listReminderIds() {
    return this.reminders.map(({ id }) => id);
  }

  addTapListener(listener: (path: string) => void) {
    if (this.pendingTapPath !== null) listener(this.pendingTapPath);
    this.pendingTapPath = null;
    return this.tapListeners.addListener(listener);
  }

  /** With no listener, the tap waits for the first one, as on a cold start. */
  emitTap(path: string) {
    if (this.tapListeners.hasListeners()) this.tapListeners.emitEvent(path);
    else this.pendingTapPath = path;
  }

  async openNotificationSettings() {
    this.openedSettings.push('notifications');
  }

  async openExactAlarmSettings() {
    this.openedSettings.push('exactAlarms');
  }
}
