import { openNodeDatabase } from '../../../scripts/node-database';
import {
  getJournalDay,
  getJournalEntry,
  restoreJournalEntry,
  saveJournalEntry,
} from '../../../src/data/journal-entries/journal-entry-store';
import type { Database } from '../../../src/services/database';

const DATE = '2027-01-09';
const ISAIAH_26_3 = 23_026_003;
const JOHN_11_35 = 43_011_035;

let database: Database;
beforeEach(async () => {
  database = await openNodeDatabase();
});
afterEach(() => database.closeConnection());

it('uses the daily verse for a date with no entry', async () => {
  expect(await getJournalDay(database, DATE)).toMatchObject({ entry: null, verse: { id: ISAIAH_26_3 } });
});

it('uses the stored verse of an existing entry', async () => {
  await saveJournalEntry(database, { date: DATE, verseId: JOHN_11_35, text: 'Grief', savedAt: 1 });

  expect(await getJournalDay(database, DATE)).toMatchObject({ verse: { text: 'Jesus wept.' } });
});

it('changes only the text and updatedAt when an entry is edited', async () => {
  await saveJournalEntry(database, { date: DATE, verseId: JOHN_11_35, text: 'First', savedAt: 1 });

  await saveJournalEntry(database, { date: DATE, verseId: ISAIAH_26_3, text: 'Second', savedAt: 2 });

  const expectedEntry = { date: DATE, verseId: JOHN_11_35, text: 'Second', createdAt: 1, updatedAt: 2 };
  expect(await getJournalEntry(database, DATE)).toEqual(expectedEntry);
});

it('merges a restored entry with one written since the deletion', async () => {
  await saveJournalEntry(database, { date: DATE, verseId: ISAIAH_26_3, text: 'Newer', savedAt: 3 });

  await restoreJournalEntry(database, { date: DATE, verseId: ISAIAH_26_3, text: 'Old', createdAt: 1, updatedAt: 2 });

  expect(await getJournalEntry(database, DATE)).toMatchObject({ text: 'Newer\n\nOld' });
});
