import { createHistoryEntries, createPlanProgress, createRecentSearches, createTimestamps } from './records';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSettingsSchema, type Backup } from '../../../../src/domain/backup/backup';
import { DEFAULT_SETTINGS } from '../../../../src/domain/settings';
import { getPastTimestamp } from '../clock';

/** The data of a user who is on day 9 of the plan. */
export const TYPICAL_BACKUP: Backup = {
  format: BACKUP_FORMAT,
  version: BACKUP_VERSION,
  exportedAt: getPastTimestamp(0),
  settings: backupSettingsSchema.parse({ ...DEFAULT_SETTINGS, reminderEnabled: true, cardBackground: 1 }),
  readingPosition: 43_003_016,
  drafts: [],
  notes: [
    {
      verseId: 43_001_001,
      text: 'John opens with the first words of Genesis. Read the two side by side on Sunday.',
      ...createTimestamps(1),
    },
    { verseId: 19_023_004, text: 'Grandma’s favorite. Here “he” becomes “thou”.', ...createTimestamps(3) },
    { verseId: 45_008_028, text: 'Memorize this week.', ...createTimestamps(6) },
  ],
  journalEntries: [
    {
      date: '2027-01-09',
      verseId: 23_026_003,
      text: 'I woke up thinking about Monday’s interview. Peace comes from where my mind stays, so I’m starting here today.',
      ...createTimestamps(0),
    },
  ],
  highlights: [
    { verseId: 43_001_001, color: 'yellow', updatedAt: getPastTimestamp(1) },
    { verseId: 43_001_004, color: 'blue', updatedAt: getPastTimestamp(1, 2) },
    { verseId: 43_003_016, color: 'green', updatedAt: getPastTimestamp(0, 2) },
    { verseId: 43_001_005, color: 'pink', updatedAt: getPastTimestamp(4) },
    { verseId: 19_023_004, color: 'purple', updatedAt: getPastTimestamp(3) },
  ],
  favorites: [
    { verseId: 23_026_003, source: 'reflection', createdAt: getPastTimestamp(0) },
    { verseId: 19_119_105, source: 'reader', createdAt: getPastTimestamp(1) },
    { verseId: 43_001_001, source: 'reader', createdAt: getPastTimestamp(5) },
    { verseId: 40_011_028, source: 'reader', createdAt: getPastTimestamp(7) },
    { verseId: 45_008_028, source: 'reader', createdAt: getPastTimestamp(8) },
  ],
  lessons: [
    {
      id: 'forgiveness',
      title: 'Seventy times seven',
      ...createTimestamps(1),
      passages: [
        {
          id: 'peter',
          startVerseId: 40_018_022,
          endVerseId: 40_018_022,
          comment: 'Open with Peter’s question. Why did seven seem generous?',
        },
        { id: 'joseph', startVerseId: 1_050_020, endVerseId: 1_050_020, comment: '' },
        { id: 'david', startVerseId: 19_103_012, endVerseId: 19_103_012, comment: '' },
      ],
    },
    { id: 'empty', title: 'The good shepherd', ...createTimestamps(4), passages: [] },
  ],
  planStartDate: '2027-01-01',
  planProgress: [...createPlanProgress(8), { day: 9, passageIndex: 0, doneAt: getPastTimestamp(0) }],
  historyEntries: createHistoryEntries([
    { bookId: 43, chapter: 3 },
    { bookId: 9, chapter: 16 },
    { bookId: 43, chapter: 1 },
    { bookId: 19, chapter: 119 },
    { bookId: 40, chapter: 18 },
    { bookId: 19, chapter: 23 },
  ]),
  recentSearches: createRecentSearches([
    { query: 'forgive', testament: 'ALL', bookId: null, resultCount: 101 },
    { query: 'faith', testament: 'NT', bookId: null, resultCount: 281 },
    { query: '“living water”', testament: 'ALL', bookId: 43, resultCount: 3 },
  ]),
};
