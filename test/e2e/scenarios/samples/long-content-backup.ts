import { range } from 'es-toolkit/math';

import { createHistoryEntries, createPlanProgress, createRecentSearches, createTimestamps } from './records';
import { TYPICAL_BACKUP } from './typical-backup';
import type { Backup } from '../../../../src/domain/backup/backup';
import { MAX_JOURNAL_ENTRY_LENGTH, MAX_NOTE_LENGTH } from '../../../../src/domain/notes/note';
import { PLAN_DAYS } from '../../../../src/domain/plan/plan-days';
import { FONT_SIZE_RANGE, LINE_SPACING_RANGE } from '../../../../src/domain/settings';
import { getPastTimestamp } from '../clock';

/** The longest verse. */
const ESTHER_8_9 = 17_008_009;
/** In the book with the longest name. */
const SONG_OF_SOLOMON_8_14 = 22_008_014;
/** A verse that the bundled translation omits. */
const ACTS_8_37 = 44_008_037;

/** Starts with a token that is wider than the screen and has no line break opportunity. */
const PARAGRAPH =
  'See WednesdayEveningStudyGroup_Esther_Session12_Handout.pdf. The decree went out in every script and language, so that nobody was left without the news. ';

export function createLongText(characterCount: number): string {
  return ''.padEnd(characterCount, PARAGRAPH);
}

/** Texts at their length limits, the largest Reader text, unsaved drafts and a completed plan. */
export const LONG_CONTENT_BACKUP: Backup = {
  ...TYPICAL_BACKUP,
  settings: { ...TYPICAL_BACKUP.settings, fontSize: FONT_SIZE_RANGE.max, lineSpacing: LINE_SPACING_RANGE.max },
  readingPosition: SONG_OF_SOLOMON_8_14,
  drafts: ['note.19023001', 'note.22002001', 'journal-entry.2027-01-08'].map((key) => ({
    key,
    text: PARAGRAPH,
    baseText: '',
  })),
  notes: [ESTHER_8_9, SONG_OF_SOLOMON_8_14, ACTS_8_37].map((verseId, index) => ({
    verseId,
    text: createLongText(MAX_NOTE_LENGTH),
    ...createTimestamps(index * 200),
  })),
  journalEntries: TYPICAL_BACKUP.journalEntries.map((entry) => ({
    ...entry,
    text: createLongText(MAX_JOURNAL_ENTRY_LENGTH),
  })),
  highlights: [{ verseId: ESTHER_8_9, color: 'yellow', updatedAt: getPastTimestamp(1) }],
  favorites: [SONG_OF_SOLOMON_8_14, ACTS_8_37, ESTHER_8_9].map((verseId, index) => ({
    verseId,
    source: 'reflection',
    createdAt: getPastTimestamp(380 + index),
  })),
  lessons: [
    {
      id: 'esther',
      title: 'For such a time as this: providence, courage and deliverance in Esther, for the Tuesday night group',
      ...createTimestamps(400),
      passages: [
        { id: 'decree', startVerseId: ESTHER_8_9, endVerseId: ESTHER_8_9, comment: createLongText(MAX_NOTE_LENGTH) },
        { id: 'song', startVerseId: 22_007_010, endVerseId: SONG_OF_SOLOMON_8_14, comment: '' },
        { id: 'psalm', startVerseId: 19_119_001, endVerseId: 19_119_176, comment: '' },
      ],
    },
  ],
  planStartDate: '2026-12-10',
  planProgress: createPlanProgress(PLAN_DAYS.length),
  historyEntries: createHistoryEntries(
    range(1, 6).flatMap((chapter) => [
      { bookId: 22, chapter },
      { bookId: 52, chapter },
    ]),
  ),
  recentSearches: createRecentSearches([
    {
      query: '“many waters cannot quench love, neither can floods drown it” OR “set me as a seal”',
      testament: 'ALL',
      bookId: 22,
      resultCount: 2,
    },
    { query: 'the', testament: 'ALL', bookId: null, resultCount: 27_000 },
    ...TYPICAL_BACKUP.recentSearches,
  ]),
};
