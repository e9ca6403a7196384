export { JournalEntryScreen } from './journal-entry-screen';
export { TodayEntryRow } from './today-entry-row';
