import { Mutex } from 'async-mutex';

import type { Reminder } from '../../domain/reminder/reminder';
import type { ReminderScheduler } from '../../services/reminder-scheduler';

// The device has one list of pending notifications. Interleaved updates would leave reminders from both of them.
const schedulerMutex = new Mutex();

/** Makes `reminders` the only pending reminders. Calls run in order, so the last call determines the result. */
export function replaceReminders(scheduler: ReminderScheduler, reminders: readonly Reminder[]): Promise<void> {
  return schedulerMutex.runExclusive(async () => {
    const pendingIds = await scheduler.listReminderIds();
    const obsoleteIds = pendingIds.filter((pendingId) => !reminders.some(({ id }) => id === pendingId));
    for (const obsoleteId of obsoleteIds) await scheduler.cancelReminder(obsoleteId);

    // A pending id is scheduled again, because Android stores an absolute time, which a time zone change invalidates.
    for (const reminder of reminders) await scheduler.scheduleReminder(reminder);
  });
}

export function cancelAllReminders(scheduler: ReminderScheduler): Promise<void> {
  return replaceReminders(scheduler, []);
}
