import { sortBy, uniqBy } from 'es-toolkit/array';
import fc from 'fast-check';

import { FAVORITE_SOURCES, HIGHLIGHT_COLORS } from '../../../../src/domain/annotations';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../../../../src/domain/backup/backup';

// The key spaces are small, so that two generated backups have conflicting records.

const verseId = fc.constantFrom(1_001_001, 19_119_176, 43_003_016, 44_008_037, 66_022_021);
const date = fc.constantFrom('2026-12-31', '2027-01-09', '2028-02-29');
const timestamp = fc.oneof(fc.nat(3), fc.integer({ min: 1_700_000_000_000, max: 4_000_000_000_000 }));
const translationId = fc.constantFrom('asv', 'kjv', 'web');

const paragraph = fc.oneof(
  fc.constantFrom('sin', 'blessing', 'a blessing today', '123', 'null', '{"a":1}', "'; DROP TABLE notes; --", ' \r\n'),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
);
const text = fc.array(paragraph, { maxLength: 3 }).map((paragraphs) => paragraphs.join('\n\n'));
const nonBlankText = text.filter((value) => value.trim() !== '');

function createId(maxIndex: number) {
  return fc.nat(maxIndex).map((index) => `id${index}`);
}

/** Generates records with distinct values of `keys`, in the export order, which `sortKeys` defines. */
function createList(fields: Record<string, fc.Arbitrary<unknown>>, keys: string[], sortKeys = keys, maxLength = 4) {
  const record = fc.record(fields, { noNullPrototype: true });
  const selector = (item: Record<string, unknown>) => JSON.stringify(keys.map((key) => item[key]));
  return fc.uniqueArray(record, { selector, maxLength, size: 'max' }).map((items) => sortBy(items, sortKeys));
}

const noteFields = { verseId, text: nonBlankText, createdAt: timestamp, updatedAt: timestamp };

const lessons = createList(
  {
    id: createId(3),
    title: nonBlankText,
    createdAt: timestamp,
    updatedAt: timestamp,
    passages: createList({ id: createId(1), startVerseId: verseId, comment: text }, ['startVerseId'], []),
  },
  ['id'],
  ['createdAt', 'id'],
).map((items) =>
  items.map((lesson) => ({
    ...lesson,
    passages: lesson.passages.map((passage) => ({
      ...passage,
      id: `${lesson.id}-${passage.startVerseId}-${passage.id}`,
      endVerseId: passage.startVerseId,
    })),
  })),
);

const recentSearches = createList(
  {
    id: createId(40),
    query: fc.constantFrom('love', 'LOVE', 'faith', '"living water"', 'é', 'É'),
    testament: fc.constantFrom('ALL', 'OT', 'NT'),
    bookId: fc.constantFrom(null, 1, 66),
    resultCount: fc.nat(31_086),
    createdAt: timestamp,
  },
  ['id'],
  ['createdAt'],
  20,
).map((items) =>
  uniqBy(items, ({ query, testament, bookId }) => `${query.replace('LOVE', 'love')}${testament}${bookId}`),
);

export const backupArbitrary: fc.Arbitrary<Backup> = fc.record({
  format: fc.constant(BACKUP_FORMAT),
  version: fc.constant(BACKUP_VERSION),
  exportedAt: timestamp,
  settings: fc.record({
    fontSize: fc.integer({ min: 14, max: 28 }),
    lineSpacing: fc.double({ min: 1.2, max: 2, noNaN: true }),
    appearance: fc.constantFrom('system', 'light', 'dark'),
    speechRate: fc.double({ min: 0.5, max: 2, noNaN: true }),
    cardBackground: fc.nat(3),
    reminderEnabled: fc.boolean(),
    reminderTime: fc.constantFrom('00:00', '07:30', '23:59'),
    reminderShowsVerse: fc.boolean(),
    onlineTranslations: fc.boolean(),
    translationId,
  }),
  readingPosition: fc.option(verseId),
  drafts: createList(
    { key: fc.constantFrom('note.43003016', 'journal-entry.2027-01-09'), text: nonBlankText, baseText: text },
    ['key'],
  ).map((drafts) => drafts.filter((draft) => draft.text !== draft.baseText)),
  notes: createList(noteFields, ['verseId']),
  journalEntries: createList({ ...noteFields, date }, ['date']),
  highlights: createList({ verseId, color: fc.constantFrom(...HIGHLIGHT_COLORS), updatedAt: timestamp }, ['verseId']),
  favorites: createList({ verseId, source: fc.constantFrom(...FAVORITE_SOURCES), createdAt: timestamp }, ['verseId']),
  lessons,
  planStartDate: fc.option(date),
  planProgress: createList({ day: fc.constantFrom(1, 2, 30), passageIndex: fc.nat(1), doneAt: timestamp }, [
    'day',
    'passageIndex',
  ]),
  historyEntries: createList(
    {
      id: createId(8),
      bookId: fc.integer({ min: 1, max: 66 }),
      chapter: fc.constant(1),
      translationId,
      openedAt: timestamp,
    },
    ['id'],
    ['openedAt'],
  ),
  recentSearches,
});
