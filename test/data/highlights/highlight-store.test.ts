import { openNodeDatabase } from '../../../scripts/node-database';
import { deleteHighlights, listHighlights, upsertHighlights } from '../../../src/data/highlights/highlight-store';

const JOHN_3 = { startVerseId: 43_003_001, endVerseId: 43_003_999 };

it('replaces the color of a highlighted verse', async () => {
  const database = await openNodeDatabase();
  await upsertHighlights(database, { verseIds: [43_003_016], color: 'green', updatedAt: 1 });

  await upsertHighlights(database, { verseIds: [43_003_016], color: 'blue', updatedAt: 2 });

  expect(await database.selectRows('SELECT * FROM highlights')).toEqual([
    { verse_id: 43_003_016, color: 'blue', updated_at: 2 },
  ]);
});

it('deletes only the highlights of the given verses', async () => {
  const database = await openNodeDatabase();
  await upsertHighlights(database, { verseIds: [43_003_016, 43_003_017], color: 'pink', updatedAt: 1 });

  await deleteHighlights(database, [43_003_016]);

  expect(await listHighlights(database, JOHN_3)).toEqual([{ verseId: 43_003_017, color: 'pink' }]);
});

it('lists only the highlights in the range', async () => {
  const database = await openNodeDatabase();

  await upsertHighlights(database, { verseIds: [43_002_025, 43_003_001, 43_004_001], color: 'pink', updatedAt: 1 });

  expect(await listHighlights(database, JOHN_3)).toEqual([{ verseId: 43_003_001, color: 'pink' }]);
});
