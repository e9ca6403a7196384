export { cancelAllReminders } from './reminder-sync';
