import { openNodeDatabase } from '../../../scripts/node-database';
import { countAnnotations, getAnnotationPage } from '../../../src/data/annotations/annotation-store';
import { upsertHighlights } from '../../../src/data/highlights/highlight-store';
import { saveJournalEntry } from '../../../src/data/journal-entries/journal-entry-store';
import { saveNote } from '../../../src/data/notes/note-store';
import {
  EMPTY_ANNOTATION_FILTER,
  type AnnotationFilter,
  type AnnotationOrder,
} from '../../../src/domain/notes/annotation';
import { parseSearchTerms } from '../../../src/domain/notes/search-text';
import type { Database } from '../../../src/services/database';

const GENESIS_NOTE = 'note 1001001';
const PSALM_HIGHLIGHT = 'highlight 19023001';
const ISAIAH_ENTRY = 'journalEntry 23026003';
const JOHN_NOTE = 'note 43011035';
const JOHN_HIGHLIGHT = 'highlight 43011035';
const SEVENTY_VERSE_IDS = Array.from({ length: 70 }, (_, index) => 19_119_001 + index);

let database: Database;
beforeEach(async () => {
  database = await openNodeDatabase();
  await saveNote(database, { verseId: 43_011_035, text: 'Renée’s favorite, 100% "true"', savedAt: 1 });
  await upsertHighlights(database, { verseIds: [19_023_001], color: 'blue', updatedAt: 2 });
  await saveJournalEntry(database, { date: '2027-01-09', verseId: 23_026_003, text: 'Peace for RENEE', savedAt: 3 });
  await saveNote(database, { verseId: 1_001_001, text: 'See chapter_two', savedAt: 4 });
  await upsertHighlights(database, { verseIds: [43_011_035], color: 'green', updatedAt: 5 });
});
afterEach(() => database.closeConnection());

async function listKeys(filter: Partial<AnnotationFilter>, order: AnnotationOrder = 'newest', offset = 0) {
  const { annotations } = await getAnnotationPage(database, { ...EMPTY_ANNOTATION_FILTER, ...filter }, order, offset);
  return annotations.map(({ kind, verseId }) => `${kind} ${verseId}`);
}

it.each([
  ['newest', [JOHN_HIGHLIGHT, GENESIS_NOTE, ISAIAH_ENTRY, PSALM_HIGHLIGHT, JOHN_NOTE]],
  ['canonical', [GENESIS_NOTE, PSALM_HIGHLIGHT, ISAIAH_ENTRY, JOHN_NOTE, JOHN_HIGHLIGHT]],
] as const)('interleaves all kinds in the %s order', async (order, expectedKeys) => {
  expect(await listKeys({}, order)).toEqual(expectedKeys);
});

it('keeps the position of a journal entry that is edited later', async () => {
  await saveJournalEntry(database, { date: '2027-01-09', verseId: 23_026_003, text: 'Edited', savedAt: 9 });

  expect((await listKeys({})).indexOf(ISAIAH_ENTRY)).toBe(2);
});

it('returns a note with its verse and highlight color', async () => {
  const { annotations } = await getAnnotationPage(database, EMPTY_ANNOTATION_FILTER, 'newest');

  expect(annotations.at(-1)).toMatchObject({
    text: 'Renée’s favorite, 100% "true"',
    color: 'green',
    verse: { text: 'Jesus wept.' },
  });
});

it.each<[Partial<AnnotationFilter>, string[]]>([
  [{ kind: 'note' }, [GENESIS_NOTE, JOHN_NOTE]],
  [{ kind: 'highlight' }, [JOHN_HIGHLIGHT, PSALM_HIGHLIGHT]],
  [{ kind: 'journalEntry' }, [ISAIAH_ENTRY]],
  [{ color: 'green' }, [JOHN_HIGHLIGHT, JOHN_NOTE]],
  [{ color: 'pink' }, []],
  [{ color: 'green', searchTerms: ['renee'] }, [JOHN_NOTE]],
  [{ kind: 'highlight', searchTerms: ['renee'] }, []],
])('applies the filter %j', async (filter, expectedKeys) => {
  expect(await listKeys(filter)).toEqual(expectedKeys);
});

it.each([
  ['ignores case and accents', 'rénee', [ISAIAH_ENTRY, JOHN_NOTE]],
  ['requires every term, in any order', 'renee peace', [ISAIAH_ENTRY]],
  ['matches part of a word', 'favor', [JOHN_NOTE]],
  ['treats % as text', '%', [JOHN_NOTE]],
  ['treats _ as text', '_', [GENESIS_NOTE]],
  ['treats a double quote as text', '"', [JOHN_NOTE]],
  ['matches a curly apostrophe with a straight one', "renee's", [JOHN_NOTE]],
  ['treats SQL as text', "' OR 1=1 --", []],
  ['ignores the verse text', 'wept', []],
])('search %s', async (_description, query, expectedKeys) => {
  expect(await listKeys({ searchTerms: parseSearchTerms(query) })).toEqual(expectedKeys);
});

it('counts the annotations of all kinds', async () => {
  expect(await countAnnotations(database)).toBe(5);
});

it('counts the search matches beyond the first page', async () => {
  for (const verseId of SEVENTY_VERSE_IDS) await saveNote(database, { verseId, text: 'Memorize', savedAt: 6 });

  const page = await getAnnotationPage(database, { ...EMPTY_ANNOTATION_FILTER, searchTerms: ['memo'] }, 'newest');

  expect(page.matchCount).toBe(70);
});

it('counts the color matches beyond the first page', async () => {
  await upsertHighlights(database, { verseIds: SEVENTY_VERSE_IDS, color: 'yellow', updatedAt: 3 });

  const page = await getAnnotationPage(database, { ...EMPTY_ANNOTATION_FILTER, color: 'yellow' }, 'newest');

  expect(page.matchCount).toBe(70);
});

it.each(['newest', 'canonical'] as const)('returns each row once across pages in the %s order', async (order) => {
  await upsertHighlights(database, { verseIds: SEVENTY_VERSE_IDS, color: 'yellow', updatedAt: 3 });

  const keys = [...(await listKeys({}, order, 0)), ...(await listKeys({}, order, 50))];

  expect(keys).toHaveLength(75);
  expect(new Set(keys).size).toBe(75);
});
