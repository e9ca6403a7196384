import { getRecordChanges } from '../../../src/domain/backup/record-changes';
import type { UserRecords } from '../../../src/domain/backup/user-records';

const JOHN_3_16 = 43_003_016;

const NO_RECORDS: UserRecords = {
  notes: [],
  journalEntries: [],
  highlights: [],
  favorites: [],
  lessons: [],
  planStartDate: null,
  planProgress: [],
  historyEntries: [],
  recentSearches: [],
};

function getChanges<Name extends keyof UserRecords>(name: Name, local: UserRecords[Name], incoming: UserRecords[Name]) {
  return getRecordChanges({ ...NO_RECORDS, [name]: local }, { ...NO_RECORDS, [name]: incoming })[name];
}

function createNote(text: string, updatedAt: number) {
  return { verseId: JOHN_3_16, text, createdAt: updatedAt, updatedAt };
}

describe('notes', () => {
  it.each([
    ['joins different texts, the older first', 'Old', 'New', 'Old\n\nNew'],
    ['skips an older text that the newer one contains', 'Grace', 'Grace abounds', 'Grace abounds'],
    ['skips a newer text that the older one contains', 'Grace abounds', 'Grace', 'Grace abounds'],
    ['does not repeat a shared paragraph', 'Intro\n\nOld', 'Intro\n\nNew', 'Intro\n\nOld\n\nNew'],
    ['keeps a word that occurs only inside another word', 'sin', 'blessing', 'sin\n\nblessing'],
    ['keeps the newer order of the same paragraphs', 'A\n\nB', 'B\n\nA', 'B\n\nA'],
  ])('%s', (_description, olderText, newerText, expectedText) => {
    const changes = getChanges('notes', [createNote(newerText, 2)], [createNote(olderText, 1)]);

    expect(changes).toEqual([{ verseId: JOHN_3_16, text: expectedText, createdAt: 1, updatedAt: 2 }]);
  });

  it('puts the local text first when it is the older one', () => {
    expect(getChanges('notes', [createNote('Old', 1)], [createNote('New', 2)])[0].text).toBe('Old\n\nNew');
  });
});

it('merges journal entries by date, and keeps the local verse', () => {
  const localEntry = { ...createNote('New', 2), date: '2027-01-09' };
  const incomingEntry = { ...createNote('Old', 1), date: '2027-01-09', verseId: 1_001_001 };

  expect(getChanges('journalEntries', [localEntry], [incomingEntry])).toMatchObject([
    { text: 'Old\n\nNew', verseId: JOHN_3_16 },
  ]);
});

it.each([
  [4, []],
  [5, []],
  [6, ['blue']],
])('against a highlight from time 5, an incoming one from time %i changes %j', (updatedAt, expectedColors) => {
  const changes = getChanges(
    'highlights',
    [{ verseId: JOHN_3_16, color: 'green', updatedAt: 5 }],
    [{ verseId: JOHN_3_16, color: 'blue', updatedAt }],
  );

  expect(changes.map(({ color }) => color)).toEqual(expectedColors);
});

it('keeps the source and date of an existing favorite', () => {
  const changes = getChanges(
    'favorites',
    [{ verseId: JOHN_3_16, source: 'reader', createdAt: 1 }],
    [{ verseId: JOHN_3_16, source: 'reflection', createdAt: 2 }],
  );

  expect(changes).toEqual([]);
});

it('keeps the later time of a history entry', () => {
  const entry = { id: 'a', bookId: 43, chapter: 3, translationId: 'asv', openedAt: 1 };

  expect(getChanges('historyEntries', [entry], [{ ...entry, openedAt: 2 }])).toEqual([{ ...entry, openedAt: 2 }]);
});

it('adds only the missing plan checkmarks', () => {
  const missingPassage = { day: 1, passageIndex: 1, doneAt: 2 };

  const changes = getChanges(
    'planProgress',
    [{ day: 1, passageIndex: 0, doneAt: 1 }],
    [{ day: 1, passageIndex: 0, doneAt: 2 }, missingPassage],
  );

  expect(changes).toEqual([missingPassage]);
});

it.each([
  [null, '2027-01-04', '2027-01-04'],
  ['2027-01-09', '2027-01-04', '2027-01-04'],
  ['2027-01-01', '2027-01-04', null],
  ['2027-01-01', null, null],
])('with the plan start dates %s and %s, the change is %s', (localDate, incomingDate, expectedDate) => {
  expect(getChanges('planStartDate', localDate, incomingDate)).toBe(expectedDate);
});

describe('lessons', () => {
  function createLesson(title: string, updatedAt: number, verseNumbers: number[], comment = '') {
    const passages = verseNumbers.map((verse) => ({
      id: `${title}-${verse}`,
      startVerseId: 1_001_000 + verse,
      endVerseId: 1_001_000 + verse,
      comment,
    }));
    return { id: 'lesson', title, createdAt: 1, updatedAt, passages };
  }

  it('renames a lesson and does not duplicate it', () => {
    const changes = getChanges('lessons', [createLesson('old', 1, [])], [createLesson('new', 2, [])]);

    expect(changes).toMatchObject([{ id: 'lesson', title: 'new' }]);
  });

  it('uses the newer passage order, followed by the passages that only the older version has', () => {
    const [lesson] = getChanges('lessons', [createLesson('old', 1, [1, 2, 3])], [createLesson('new', 2, [3, 4, 1])]);

    expect(lesson.passages.map(({ id }) => id)).toEqual(['new-3', 'new-4', 'new-1', 'old-2']);
  });

  it.each([
    ['Old', 'New', 'Old\n\nNew'],
    ['Old', '', 'Old'],
    ['', 'New', 'New'],
  ])('merges the comments %j and %j', (olderComment, newerComment, expectedComment) => {
    const olderLesson = createLesson('old', 1, [1], olderComment);

    const [lesson] = getChanges('lessons', [olderLesson], [createLesson('new', 2, [1], newerComment)]);

    expect(lesson.passages).toMatchObject([{ comment: expectedComment }]);
  });
});

describe('recent searches', () => {
  function createSearch(query: string, createdAt: number) {
    return { id: `id${createdAt}`, query, testament: 'ALL' as const, bookId: null, resultCount: 1, createdAt };
  }

  it('keeps the newest 20', () => {
    const searches = Array.from({ length: 30 }, (_, index) => createSearch(`query ${index}`, index));

    expect(getChanges('recentSearches', searches.slice(0, 15), searches.slice(15))).toEqual(searches.slice(10));
  });

  it('keeps the newer of two searches that differ only in case', () => {
    const changes = getChanges('recentSearches', [createSearch('Love', 1)], [createSearch('love', 2)]);

    expect(changes).toEqual([createSearch('love', 2)]);
  });

  it('keeps searches that differ in a filter', () => {
    const changes = getChanges(
      'recentSearches',
      [createSearch('love', 1)],
      [{ ...createSearch('love', 2), bookId: 43 }],
    );

    expect(changes).toHaveLength(2);
  });
});
