import { openNodeDatabase } from '../../../scripts/node-database';
import { listRelatedPassages, listRelatedRanges } from '../../../src/data/related-verses/related-verse-store';
import { formatRangeReference } from '../../../src/domain/reference-format';
import type { Database } from '../../../src/services/database';

const GENESIS_1_1 = 1_001_001;
const MATTHEW_4_4 = 40_004_004;
const ACTS_8_37 = 44_008_037;

let database: Database;

beforeAll(async () => {
  database = await openNodeDatabase();
});

afterAll(() => database.closeConnection());

it('ranks the parallel verse and the quoted verse first', async () => {
  const ranges = await listRelatedRanges(database, MATTHEW_4_4);

  expect(ranges.slice(0, 2).map(formatRangeReference)).toEqual(['Luke 4:4', 'Deuteronomy 8:3']);
});

it('merges consecutive verses into one range', async () => {
  const ranges = await listRelatedRanges(database, GENESIS_1_1);

  expect(ranges.map(formatRangeReference)).toContain('Psalm 8:3–4');
});

it('loads the text of each passage', async () => {
  const [passage] = await listRelatedPassages(database, MATTHEW_4_4);

  expect(passage.verses[0].text).toBe('And Jesus answered unto him, It is written, Man shall not live by bread alone.');
});

it('has no passages for a verse that the ASV omits', async () => {
  expect(await listRelatedPassages(database, ACTS_8_37)).toEqual([]);
});

it('has no link from a verse to itself', async () => {
  const rows = await database.selectRows(
    'SELECT verse_id FROM cross_references, json_each(target_verse_ids) AS target WHERE target.value = verse_id',
  );

  expect(rows).toEqual([]);
});

it('has no link to a missing verse', async () => {
  const rows = await database.selectRows(
    `SELECT verse_id FROM cross_references, json_each(target_verse_ids) AS target
     WHERE target.value NOT IN (SELECT id FROM verses)`,
  );

  expect(rows).toEqual([]);
});
