import { Mutex } from 'async-mutex';

import { readSettings, writeSettings } from '../../data/settings/settings-store';
import type { Reminder } from '../../domain/reminder/reminder';
import { buildReminders, findDueReminderId } from '../../domain/reminder/reminder-schedule';
import type { KeyValueStore } from '../../services/key-value-store';
import type { ReminderScheduler } from '../../services/reminder-scheduler';

// The device has one list of pending notifications. Interleaved updates would leave reminders from both of them.
const schedulerMutex = new Mutex();

interface ReminderSyncResult {
  /** True when the reminder was enabled without permission, and is now disabled. */
  wasPermissionMissing: boolean;
}

/** Makes the pending reminders match the stored settings. Calls run in order, and each reads the latest settings. */
export function syncReminders(scheduler: ReminderScheduler, store: KeyValueStore): Promise<ReminderSyncResult> {
  return schedulerMutex.runExclusive(async () => {
    const wasPermissionMissing = readSettings(store).reminderEnabled && !(await scheduler.hasPermission());
    if (wasPermissionMissing) writeSettings(store, { reminderEnabled: false });

    const settings = readSettings(store);
    const now = new Date();
    const reminders = buildReminders(settings, now);
    await replaceReminders(scheduler, reminders, findDueReminderId(settings, now));

    const reminderId = reminders[0]?.id ?? null;
    if (reminderId !== settings.reminderId) writeSettings(store, { reminderId });
    return { wasPermissionMissing };
  });
}

/** Resolves after every earlier `syncReminders` call has finished and no reminder is pending. */
export function cancelAllReminders(scheduler: ReminderScheduler): Promise<void> {
  return schedulerMutex.runExclusive(() => replaceReminders(scheduler, [], null));
}

async function replaceReminders(
  scheduler: ReminderScheduler,
  reminders: readonly Reminder[],
  dueReminderId: string | null,
): Promise<void> {
  // The system's list stays correct when the app is terminated during an update. A stored list of ids would not.
  const pendingIds = await scheduler.listReminderIds();
  // Cancelling or rescheduling a due reminder would discard a delivery that Android has delayed.
  const retainedId = pendingIds.find((pendingId) => pendingId === dueReminderId);

  const obsoleteIds = pendingIds.filter((pendingId) => !reminders.some(({ id }) => id === pendingId));
  for (const obsoleteId of obsoleteIds) {
    if (obsoleteId !== retainedId) await scheduler.cancelReminder(obsoleteId);
  }

  // A pending id is scheduled again, because Android stores an absolute time, which a time zone change invalidates.
  for (const reminder of reminders) {
    if (reminder.id !== retainedId) await scheduler.scheduleReminder(reminder);
  }
}
