export { DailyVerseScreen } from './daily-verse-screen';
export { JournalScreen } from './journal-screen';
