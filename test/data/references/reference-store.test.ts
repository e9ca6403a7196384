import { resolveReference } from '../../../src/data/references/reference-store';
import { getBook } from '../../../src/domain/books';
import { parseReference } from '../../../src/domain/reference-parser';
import { openInstrumentedDatabase } from '../../support/test-database';

const { database } = openInstrumentedDatabase();

it('loads the verses of each passage', async () => {
  expect(await resolveReference(database, 'John 11:35; Eph 4:31–32')).toMatchObject({
    kind: 'passage',
    passages: [{ verses: [{ text: 'Jesus wept.' }] }, { verses: [{ id: 49_004_031 }, { id: 49_004_032 }] }],
  });
});

it('skips an omitted verse inside a range', async () => {
  expect(await resolveReference(database, 'Acts 8:36-38')).toMatchObject({
    passages: [{ verses: [{ id: 44_008_036 }, { id: 44_008_038 }] }],
  });
});

it('reports the bundled text’s verse count for every chapter', async () => {
  const chapters = await database.selectRows<{ bookId: number; chapter: number }>(
    `SELECT 'verseOutOfRange' AS kind, book_id AS bookId, chapter, max(verse) AS verseCount
     FROM verses GROUP BY book_id, chapter`,
  );

  const problems = chapters.map(({ bookId, chapter }) => parseReference(`${getBook(bookId).name} ${chapter}:190`));

  expect(problems).toEqual(chapters);
});
