import { openNodeDatabase } from '../../../scripts/node-database';
import { getTopic, getTopicPage, listTopicRanges } from '../../../src/data/topics/topic-store';
import { listTopicVerseIds } from '../../../src/data/topics/topic-verse-ids';
import { listPassagePreviews } from '../../../src/data/verses/passage-preview-store';
import type { TopicItem } from '../../../src/domain/topics/topic';
import type { Database } from '../../../src/services/database';

let database: Database;

beforeAll(async () => {
  database = await openNodeDatabase();
});

afterAll(() => database.closeConnection());

async function listAllItems(slug: string, subtopicId: number | null = null) {
  const items: TopicItem[] = [];
  let offset: number | null = 0;
  while (offset !== null) {
    const page = await getTopicPage(database, { slug, subtopicId }, offset);
    items.push(...page.items);
    offset = page.nextOffset;
  }
  return items;
}

describe('getTopic', () => {
  it('returns null for an unknown slug', async () => {
    expect(await getTopic(database, 'xylophones')).toBeNull();
  });

  it('puts a theme’s own passages before its Nave’s entries', async () => {
    const topic = await getTopic(database, 'anxiety');

    expect(topic?.subtopics.slice(0, 3)).toMatchObject([
      { title: 'Key passages', navesHeading: null },
      { title: 'Closely related passages', navesHeading: null },
      { title: 'Remedy for care', navesHeading: 'Care' },
    ]);
  });

  it('uses Nave’s definition as the description', async () => {
    expect(await getTopic(database, 'michal')).toMatchObject({ description: 'Daughter of Saul' });
  });
});

describe('getTopicPage', () => {
  it('returns every passage in display order across pages', async () => {
    const items = await listAllItems('forgiveness');

    const ranges = items.flatMap((item) => (item.kind === 'passage' ? [item.passage.range] : []));

    expect(ranges).toEqual(await listTopicRanges(database, { slug: 'forgiveness', subtopicId: null }));
  });

  it('repeats no item key in the largest topic', async () => {
    const keys = (await listAllItems('god')).map((item) => item.key);

    expect(new Set(keys).size).toBe(keys.length);
  });

  it('returns only the selected subtopic', async () => {
    const topic = await getTopic(database, 'care');
    const examples = topic!.subtopics.find(({ title }) => title === 'Examples')!;

    const items = await listAllItems('care', examples.id);

    expect(items).toMatchObject([
      { kind: 'subtopic', subtopic: { title: 'Examples' } },
      { kind: 'label', text: 'Martha' },
      { kind: 'passage', passage: { range: { startVerseId: 42_010_040, endVerseId: 42_010_041 } } },
      { kind: 'label', text: 'Certain persons who desired to follow Jesus' },
      { kind: 'passage' },
      { kind: 'passage' },
      { kind: 'link', link: { title: 'Rich, the', slug: 'rich-the' } },
    ]);
  });
});

describe('listPassagePreviews', () => {
  it('includes all of a six-verse passage', async () => {
    const [preview] = await listPassagePreviews(database, [{ startVerseId: 19_023_001, endVerseId: 19_023_006 }]);

    expect([preview.verses.length, preview.isTruncated]).toEqual([6, false]);
  });

  it('truncates a whole chapter to three verses', async () => {
    const [preview] = await listPassagePreviews(database, [{ startVerseId: 19_119_001, endVerseId: 19_119_999 }]);

    expect([preview.verses.length, preview.isTruncated]).toEqual([3, true]);
  });
});

describe('listTopicVerseIds', () => {
  it('starts with the key passages', async () => {
    const verseIds = await listTopicVerseIds(database, 'worry');

    expect(verseIds.slice(0, 4)).toEqual([50_004_006, 50_004_007, 60_005_006, 60_005_007]);
  });

  it('lists a verse once when several subtopics have it', async () => {
    const verseIds = await listTopicVerseIds(database, 'worry');

    expect(verseIds.filter((verseId) => verseId === 50_004_006)).toHaveLength(1);
  });

  it('is empty when the query names no topic', async () => {
    expect(await listTopicVerseIds(database, 'jesus wept')).toEqual([]);
  });
});

describe('bundled data', () => {
  it('has no heading or label in capitals', async () => {
    const rows = await database.selectRows(
      `SELECT title FROM (SELECT title FROM topics UNION SELECT title FROM subtopics UNION SELECT text FROM subtopic_items)
       WHERE title GLOB '*[A-Z][A-Z][A-Z]*'`,
    );

    expect(rows).toEqual([]);
  });

  it('has no link or alias that opens an empty screen', async () => {
    const rows = await database.selectRows(
      `SELECT * FROM (
         SELECT topic_id, subtopic_id FROM topic_aliases
         UNION SELECT target_topic_id, target_subtopic_id FROM subtopic_items WHERE target_topic_id IS NOT NULL
       ) AS target
       WHERE NOT EXISTS (
         SELECT 1 FROM topic_subtopics
         WHERE topic_id = target.topic_id AND (target.subtopic_id IS NULL OR subtopic_id = target.subtopic_id)
       )`,
    );

    expect(rows).toEqual([]);
  });
});
