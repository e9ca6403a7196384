export { TodayEntryRow } from './today-entry-row';
