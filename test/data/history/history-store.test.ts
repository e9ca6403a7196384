import { openNodeDatabase } from '../../../scripts/node-database';
import {
  countOpenedChapters,
  listHistoryEntries,
  listOpenedChapterNumbers,
  listRecentChapters,
  upsertHistoryEntry,
} from '../../../src/data/history/history-store';
import type { Database } from '../../../src/services/database';

const MINUTE_MS = 60_000;
const PSALM_1_ENTRY = { bookId: 19, chapter: 1, translationId: 'asv', openedAt: 0 };

let database: Database;

beforeEach(async () => {
  database = await openNodeDatabase();
});

/** Opens each psalm one hour after the previous one. */
async function openPsalms(chapters: number[]) {
  for (const [index, chapter] of chapters.entries()) {
    await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, chapter, openedAt: index * 60 * MINUTE_MS });
  }
}

function getChapterNumbers(rows: { chapter: number }[]) {
  return rows.map(({ chapter }) => chapter);
}

describe('upsertHistoryEntry', () => {
  it('updates the entry when the chapter is opened again within 10 minutes', async () => {
    await upsertHistoryEntry(database, PSALM_1_ENTRY);

    await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, translationId: 'kjv', openedAt: 600_000 });

    expect(await listHistoryEntries(database)).toMatchObject([{ translationId: 'kjv', openedAt: 600_000 }]);
  });

  it('adds an entry when the chapter is opened again after more than 10 minutes', async () => {
    await upsertHistoryEntry(database, PSALM_1_ENTRY);

    await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, openedAt: 600_001 });

    expect(await listHistoryEntries(database)).toMatchObject([{ openedAt: 600_001 }, { openedAt: 0 }]);
  });

  it('updates the entry when another chapter was opened in between', async () => {
    await upsertHistoryEntry(database, PSALM_1_ENTRY);
    await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, chapter: 2, openedAt: MINUTE_MS });

    await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, openedAt: 2 * MINUTE_MS });

    expect(getChapterNumbers(await listHistoryEntries(database))).toEqual([1, 2]);
  });

  it('adds an entry for the same chapter number in another book', async () => {
    await upsertHistoryEntry(database, PSALM_1_ENTRY);

    await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, bookId: 43, openedAt: MINUTE_MS });

    expect(await listHistoryEntries(database)).toMatchObject([{ bookId: 43 }, { bookId: 19 }]);
  });

  it('keeps a later entry after the clock is set back', async () => {
    await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, openedAt: 86_400_000 });

    await upsertHistoryEntry(database, PSALM_1_ENTRY);

    expect(await listHistoryEntries(database)).toMatchObject([{ openedAt: 86_400_000 }, { openedAt: 0 }]);
  });
});

describe('listHistoryEntries', () => {
  const chapters = Array.from({ length: 52 }, (_, index) => index + 1);

  it('limits a page to 50 entries', async () => {
    await openPsalms(chapters);

    expect(await listHistoryEntries(database)).toHaveLength(50);
  });

  it('returns older entries from the offset', async () => {
    await openPsalms(chapters);

    expect(getChapterNumbers(await listHistoryEntries(database, 50))).toEqual([2, 1]);
  });
});

describe('listRecentChapters', () => {
  it('returns the last 10 chapters, newest first', async () => {
    await openPsalms([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

    expect(getChapterNumbers(await listRecentChapters(database))).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2]);
  });

  it('lists a reopened chapter once, at its latest opening', async () => {
    await openPsalms([1, 2, 1]);

    expect(getChapterNumbers(await listRecentChapters(database))).toEqual([1, 2]);
  });
});

it('lists the opened chapters of one book', async () => {
  await openPsalms([23, 1, 23]);
  await upsertHistoryEntry(database, { ...PSALM_1_ENTRY, bookId: 43, chapter: 3 });

  expect(await listOpenedChapterNumbers(database, 19)).toEqual([1, 23]);
});

it('counts each opened chapter once', async () => {
  await openPsalms([23, 1, 23]);

  expect(await countOpenedChapters(database)).toBe(2);
});
