export { DailyVerseScreen as default } from '../features/journal';
