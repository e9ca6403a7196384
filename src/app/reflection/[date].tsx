export { JournalEntryScreen as default } from '../../features/journal-entries';
