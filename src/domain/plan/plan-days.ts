import type { ChapterLocation } from '../verse-id';

/** `fromVerse` and `toVerse` are both null for a whole chapter. */
export interface PlanPassage extends ChapterLocation {
  fromVerse: number | null;
  toVerse: number | null;
}

export interface PlanDay {
  day: number;
  title: string;
  /** The word count of the day's passages at 180 words a minute, rounded. */
  readingMinutes: number;
  passages: readonly PlanPassage[];
}

/**
 * The reading plan. The selection is model-labelled.
 * Stored progress refers to a passage by `day` and index, so a released day must keep its passage order.
 */
export const PLAN_DAYS: readonly PlanDay[] = [
  {
    day: 1,
    title: 'In the beginning',
    readingMinutes: 12,
    passages: [
      { bookId: 1, chapter: 1, fromVerse: null, toVerse: null }, // Genesis
      { bookId: 1, chapter: 2, fromVerse: null, toVerse: null }, // Genesis
      { bookId: 1, chapter: 3, fromVerse: null, toVerse: null }, // Genesis
    ],
  },
  {
    day: 2,
    title: 'The flood and the rainbow',
    readingMinutes: 11,
    passages: [
      { bookId: 1, chapter: 6, fromVerse: 5, toVerse: 22 }, // Genesis
      { bookId: 1, chapter: 7, fromVerse: null, toVerse: null }, // Genesis
      { bookId: 1, chapter: 8, fromVerse: null, toVerse: null }, // Genesis
      { bookId: 1, chapter: 9, fromVerse: 1, toVerse: 17 }, // Genesis
    ],
  },
  {
    day: 3,
    title: 'A promise to Abraham',
    readingMinutes: 11,
    passages: [
      { bookId: 1, chapter: 12, fromVerse: 1, toVerse: 9 }, // Genesis
      { bookId: 1, chapter: 15, fromVerse: null, toVerse: null }, // Genesis
      { bookId: 1, chapter: 17, fromVerse: null, toVerse: null }, // Genesis
      { bookId: 1, chapter: 22, fromVerse: 1, toVerse: 19 }, // Genesis
    ],
  },
  {
    day: 4,
    title: 'From the pit to the palace',
    readingMinutes: 12,
    passages: [
      { bookId: 1, chapter: 37, fromVerse: null, toVerse: null }, // Genesis
      { bookId: 1, chapter: 41, fromVerse: 14, toVerse: 43 }, // Genesis
      { bookId: 1, chapter: 45, fromVerse: 1, toVerse: 15 }, // Genesis
      { bookId: 1, chapter: 50, fromVerse: 15, toVerse: 21 }, // Genesis
    ],
  },
  {
    day: 5,
    title: 'Out of Egypt',
    readingMinutes: 13,
    passages: [
      { bookId: 2, chapter: 3, fromVerse: null, toVerse: null }, // Exodus
      { bookId: 2, chapter: 12, fromVerse: 21, toVerse: 42 }, // Exodus
      { bookId: 2, chapter: 14, fromVerse: null, toVerse: null }, // Exodus
    ],
  },
  {
    day: 6,
    title: 'The covenant at Sinai',
    readingMinutes: 10,
    passages: [
      { bookId: 2, chapter: 19, fromVerse: null, toVerse: null }, // Exodus
      { bookId: 2, chapter: 20, fromVerse: null, toVerse: null }, // Exodus
      { bookId: 5, chapter: 6, fromVerse: null, toVerse: null }, // Deuteronomy
    ],
  },
  {
    day: 7,
    title: 'Into the promised land',
    readingMinutes: 12,
    passages: [
      { bookId: 6, chapter: 1, fromVerse: null, toVerse: null }, // Joshua
      { bookId: 6, chapter: 3, fromVerse: null, toVerse: null }, // Joshua
      { bookId: 6, chapter: 6, fromVerse: null, toVerse: null }, // Joshua
      { bookId: 6, chapter: 24, fromVerse: 14, toVerse: 18 }, // Joshua
    ],
  },
  {
    day: 8,
    title: 'In the days of the judges',
    readingMinutes: 11,
    passages: [
      { bookId: 7, chapter: 2, fromVerse: 6, toVerse: 19 }, // Judges
      { bookId: 8, chapter: 1, fromVerse: null, toVerse: null }, // Ruth
      { bookId: 8, chapter: 2, fromVerse: null, toVerse: null }, // Ruth
      { bookId: 8, chapter: 4, fromVerse: 13, toVerse: 22 }, // Ruth
    ],
  },
  {
    day: 9,
    title: 'A shepherd king',
    readingMinutes: 12,
    passages: [
      { bookId: 9, chapter: 16, fromVerse: 1, toVerse: 13 }, // 1 Samuel
      { bookId: 9, chapter: 17, fromVerse: null, toVerse: null }, // 1 Samuel
      { bookId: 19, chapter: 23, fromVerse: null, toVerse: null }, // Psalms
    ],
  },
  {
    day: 10,
    title: 'A throne and a temple',
    readingMinutes: 12,
    passages: [
      { bookId: 10, chapter: 7, fromVerse: null, toVerse: null }, // 2 Samuel
      { bookId: 11, chapter: 3, fromVerse: 3, toVerse: 15 }, // 1 Kings
      { bookId: 11, chapter: 8, fromVerse: 1, toVerse: 30 }, // 1 Kings
    ],
  },
  {
    day: 11,
    title: 'A kingdom divided',
    readingMinutes: 11,
    passages: [
      { bookId: 11, chapter: 12, fromVerse: 1, toVerse: 20 }, // 1 Kings
      { bookId: 11, chapter: 18, fromVerse: 17, toVerse: 39 }, // 1 Kings
      { bookId: 11, chapter: 19, fromVerse: 1, toVerse: 18 }, // 1 Kings
    ],
  },
  {
    day: 12,
    title: 'The prophets speak',
    readingMinutes: 11,
    passages: [
      { bookId: 23, chapter: 6, fromVerse: null, toVerse: null }, // Isaiah
      { bookId: 23, chapter: 40, fromVerse: null, toVerse: null }, // Isaiah
      { bookId: 23, chapter: 53, fromVerse: null, toVerse: null }, // Isaiah
      { bookId: 24, chapter: 31, fromVerse: 27, toVerse: 37 }, // Jeremiah
    ],
  },
  {
    day: 13,
    title: 'Carried into exile',
    readingMinutes: 10,
    passages: [
      { bookId: 14, chapter: 36, fromVerse: 11, toVerse: 21 }, // 2 Chronicles
      { bookId: 25, chapter: 3, fromVerse: 19, toVerse: 33 }, // Lamentations
      { bookId: 24, chapter: 29, fromVerse: 1, toVerse: 14 }, // Jeremiah
      { bookId: 27, chapter: 6, fromVerse: null, toVerse: null }, // Daniel
    ],
  },
  {
    day: 14,
    title: 'The long way home',
    readingMinutes: 12,
    passages: [
      { bookId: 26, chapter: 37, fromVerse: 1, toVerse: 14 }, // Ezekiel
      { bookId: 15, chapter: 1, fromVerse: null, toVerse: null }, // Ezra
      { bookId: 16, chapter: 2, fromVerse: null, toVerse: null }, // Nehemiah
      { bookId: 16, chapter: 8, fromVerse: null, toVerse: null }, // Nehemiah
    ],
  },
  {
    day: 15,
    title: 'The Word made flesh',
    readingMinutes: 11,
    passages: [
      { bookId: 43, chapter: 1, fromVerse: 1, toVerse: 18 }, // John
      { bookId: 42, chapter: 1, fromVerse: 26, toVerse: 56 }, // Luke
      { bookId: 42, chapter: 2, fromVerse: null, toVerse: null }, // Luke
    ],
  },
  {
    day: 16,
    title: 'The kingdom is at hand',
    readingMinutes: 11,
    passages: [
      { bookId: 40, chapter: 3, fromVerse: null, toVerse: null }, // Matthew
      { bookId: 40, chapter: 4, fromVerse: null, toVerse: null }, // Matthew
      { bookId: 42, chapter: 4, fromVerse: 14, toVerse: 44 }, // Luke
      { bookId: 43, chapter: 2, fromVerse: 1, toVerse: 11 }, // John
    ],
  },
  {
    day: 17,
    title: 'The Sermon on the Mount',
    readingMinutes: 14,
    passages: [
      { bookId: 40, chapter: 5, fromVerse: null, toVerse: null }, // Matthew
      { bookId: 40, chapter: 6, fromVerse: null, toVerse: null }, // Matthew
      { bookId: 40, chapter: 7, fromVerse: null, toVerse: null }, // Matthew
    ],
  },
  {
    day: 18,
    title: 'Signs and wonders',
    readingMinutes: 11,
    passages: [
      { bookId: 41, chapter: 4, fromVerse: 35, toVerse: 41 }, // Mark
      { bookId: 41, chapter: 5, fromVerse: null, toVerse: null }, // Mark
      { bookId: 43, chapter: 6, fromVerse: 1, toVerse: 40 }, // John
    ],
  },
  {
    day: 19,
    title: 'Lost and found',
    readingMinutes: 10,
    passages: [
      { bookId: 42, chapter: 10, fromVerse: 25, toVerse: 42 }, // Luke
      { bookId: 42, chapter: 15, fromVerse: null, toVerse: null }, // Luke
      { bookId: 42, chapter: 19, fromVerse: 1, toVerse: 10 }, // Luke
      { bookId: 43, chapter: 3, fromVerse: 1, toVerse: 21 }, // John
    ],
  },
  {
    day: 20,
    title: 'The road to Jerusalem',
    readingMinutes: 11,
    passages: [
      { bookId: 41, chapter: 8, fromVerse: 27, toVerse: 38 }, // Mark
      { bookId: 41, chapter: 9, fromVerse: 2, toVerse: 13 }, // Mark
      { bookId: 41, chapter: 10, fromVerse: 13, toVerse: 52 }, // Mark
      { bookId: 41, chapter: 11, fromVerse: 1, toVerse: 19 }, // Mark
    ],
  },
  {
    day: 21,
    title: 'The upper room',
    readingMinutes: 13,
    passages: [
      { bookId: 42, chapter: 22, fromVerse: 7, toVerse: 23 }, // Luke
      { bookId: 43, chapter: 13, fromVerse: null, toVerse: null }, // John
      { bookId: 43, chapter: 14, fromVerse: null, toVerse: null }, // John
      { bookId: 43, chapter: 15, fromVerse: 1, toVerse: 17 }, // John
    ],
  },
  {
    day: 22,
    title: 'The cross',
    readingMinutes: 13,
    passages: [
      { bookId: 42, chapter: 22, fromVerse: 39, toVerse: 71 }, // Luke
      { bookId: 42, chapter: 23, fromVerse: null, toVerse: null }, // Luke
      { bookId: 19, chapter: 22, fromVerse: null, toVerse: null }, // Psalms
    ],
  },
  {
    day: 23,
    title: 'He is risen',
    readingMinutes: 11,
    passages: [
      { bookId: 42, chapter: 24, fromVerse: null, toVerse: null }, // Luke
      { bookId: 43, chapter: 20, fromVerse: null, toVerse: null }, // John
      { bookId: 40, chapter: 28, fromVerse: 16, toVerse: 20 }, // Matthew
    ],
  },
  {
    day: 24,
    title: 'The Spirit comes',
    readingMinutes: 11,
    passages: [
      { bookId: 44, chapter: 1, fromVerse: 1, toVerse: 11 }, // Acts
      { bookId: 44, chapter: 2, fromVerse: null, toVerse: null }, // Acts
      { bookId: 44, chapter: 3, fromVerse: null, toVerse: null }, // Acts
    ],
  },
  {
    day: 25,
    title: 'Good news for the nations',
    readingMinutes: 12,
    passages: [
      { bookId: 44, chapter: 9, fromVerse: 1, toVerse: 22 }, // Acts
      { bookId: 44, chapter: 10, fromVerse: null, toVerse: null }, // Acts
      { bookId: 44, chapter: 17, fromVerse: 16, toVerse: 34 }, // Acts
    ],
  },
  {
    day: 26,
    title: 'Saved by grace',
    readingMinutes: 10,
    passages: [
      { bookId: 45, chapter: 5, fromVerse: null, toVerse: null }, // Romans
      { bookId: 45, chapter: 8, fromVerse: null, toVerse: null }, // Romans
      { bookId: 49, chapter: 2, fromVerse: null, toVerse: null }, // Ephesians
    ],
  },
  {
    day: 27,
    title: 'A life of love',
    readingMinutes: 10,
    passages: [
      { bookId: 45, chapter: 12, fromVerse: null, toVerse: null }, // Romans
      { bookId: 46, chapter: 13, fromVerse: null, toVerse: null }, // 1 Corinthians
      { bookId: 50, chapter: 2, fromVerse: null, toVerse: null }, // Philippians
      { bookId: 62, chapter: 4, fromVerse: null, toVerse: null }, // 1 John
    ],
  },
  {
    day: 28,
    title: 'A living hope',
    readingMinutes: 10,
    passages: [
      { bookId: 58, chapter: 11, fromVerse: null, toVerse: null }, // Hebrews
      { bookId: 58, chapter: 12, fromVerse: 1, toVerse: 13 }, // Hebrews
      { bookId: 60, chapter: 1, fromVerse: null, toVerse: null }, // 1 Peter
    ],
  },
  {
    day: 29,
    title: 'The Lamb on the throne',
    readingMinutes: 10,
    passages: [
      { bookId: 66, chapter: 1, fromVerse: null, toVerse: null }, // Revelation
      { bookId: 66, chapter: 4, fromVerse: null, toVerse: null }, // Revelation
      { bookId: 66, chapter: 5, fromVerse: null, toVerse: null }, // Revelation
      { bookId: 66, chapter: 7, fromVerse: null, toVerse: null }, // Revelation
    ],
  },
  {
    day: 30,
    title: 'All things new',
    readingMinutes: 11,
    passages: [
      { bookId: 23, chapter: 65, fromVerse: 17, toVerse: 25 }, // Isaiah
      { bookId: 66, chapter: 19, fromVerse: 1, toVerse: 16 }, // Revelation
      { bookId: 66, chapter: 21, fromVerse: null, toVerse: null }, // Revelation
      { bookId: 66, chapter: 22, fromVerse: null, toVerse: null }, // Revelation
    ],
  },
];
