export { ReminderSettings } from './reminder-settings';
export { cancelAllReminders } from './reminder-sync';
export { useReminderSync } from './use-reminder-sync';
