import type { PassagePreview } from '../../domain/passage-preview';
import type { Subtopic, Topic, TopicItem, TopicLocation } from '../../domain/topics/topic';
import type { VerseRange } from '../../domain/verse-id';
import type { SqlExecutor } from '../../services/database';
import { listPassagePreviews } from '../verses/passage-preview-store';

export interface TopicPage {
  items: TopicItem[];
  /** The `offset` of the next page. Null after the last page. */
  nextOffset: number | null;
}

type TopicRow = Omit<Topic, 'isTheme' | 'subtopics'> & { id: number; isTheme: 0 | 1 };

interface ItemRow extends Subtopic {
  position: number;
  startVerseId: number | null;
  endVerseId: number | null;
  text: string | null;
  targetSlug: string | null;
  targetSubtopicId: number | null;
}

const PAGE_ROW_COUNT = 30;

const SUBTOPIC_COLUMNS =
  'subtopics.id, subtopics.title, subtopics.naves_heading AS navesHeading, subtopics.passage_count AS passageCount';

export async function getTopic(executor: SqlExecutor, slug: string): Promise<Topic | null> {
  const [row] = await executor.selectRows<TopicRow>(
    'SELECT id, slug, title, description, is_theme AS isTheme, passage_count AS passageCount FROM topics WHERE slug = ?',
    [slug],
  );
  if (!row) return null;

  const { id, isTheme, ...topic } = row;
  const subtopics = await executor.selectRows<Subtopic>(
    `SELECT ${SUBTOPIC_COLUMNS}
     FROM topic_subtopics JOIN subtopics ON subtopics.id = topic_subtopics.subtopic_id
     WHERE topic_subtopics.topic_id = ? ORDER BY topic_subtopics.position`,
    [id],
  );
  return { ...topic, isTheme: isTheme === 1, subtopics };
}

/** Returns one page of the items at `location`, in display order. The first page has `offset` 0. */
export async function getTopicPage(executor: SqlExecutor, location: TopicLocation, offset: number): Promise<TopicPage> {
  const rows = await selectItemRows(executor, location, { limit: PAGE_ROW_COUNT, offset });
  const passageRows = rows.filter(isPassageRow);
  const previews = await listPassagePreviews(executor, passageRows.map(getRowRange));
  const previewsByRow = new Map<ItemRow, PassagePreview | undefined>(
    passageRows.map((row, index) => [row, previews[index]]),
  );

  const items: TopicItem[] = [];
  for (const row of rows) {
    if (row.position === 0) items.push(createSubtopicItem(row));
    items.push(createItem(row, previewsByRow.get(row)));
  }
  return { items, nextOffset: rows.length === PAGE_ROW_COUNT ? offset + PAGE_ROW_COUNT : null };
}

/** Returns every passage at `location`, in display order. */
export async function listTopicRanges(executor: SqlExecutor, location: TopicLocation): Promise<VerseRange[]> {
  // A negative LIMIT is unbounded in SQLite.
  const rows = await selectItemRows(executor, location, { limit: -1, offset: 0 });
  return rows.filter(isPassageRow).map(getRowRange);
}

function selectItemRows(
  executor: SqlExecutor,
  { slug, subtopicId }: TopicLocation,
  { limit, offset }: { limit: number; offset: number },
): Promise<ItemRow[]> {
  return executor.selectRows<ItemRow>(
    `SELECT ${SUBTOPIC_COLUMNS}, item.position, item.start_verse_id AS startVerseId, item.end_verse_id AS endVerseId,
       item.text, target.slug AS targetSlug, item.target_subtopic_id AS targetSubtopicId
     FROM topic_subtopics
     JOIN subtopic_items AS item ON item.subtopic_id = topic_subtopics.subtopic_id
     JOIN subtopics ON subtopics.id = item.subtopic_id
     LEFT JOIN topics AS target ON target.id = item.target_topic_id
     WHERE topic_subtopics.topic_id = (SELECT id FROM topics WHERE slug = ?)
       AND (? IS NULL OR topic_subtopics.subtopic_id = ?)
     ORDER BY topic_subtopics.position, item.position
     LIMIT ? OFFSET ?`,
    [slug, subtopicId, subtopicId, limit, offset],
  );
}

function isPassageRow(row: ItemRow): row is ItemRow & VerseRange {
  return row.startVerseId !== null && row.endVerseId !== null;
}

function getRowRange({ startVerseId, endVerseId }: VerseRange): VerseRange {
  return { startVerseId, endVerseId };
}

function createSubtopicItem({ id, title, navesHeading, passageCount }: ItemRow): TopicItem {
  return { key: `${id}`, kind: 'subtopic', subtopic: { id, title, navesHeading, passageCount } };
}

function createItem(row: ItemRow, passage: PassagePreview | undefined): TopicItem {
  const key = `${row.id}:${row.position}`;
  if (passage) return { key, kind: 'passage', passage };
  if (row.text === null) throw new Error(`subtopic_items row ${key} has neither verse ids nor text`);
  if (row.targetSlug === null) return { key, kind: 'label', text: row.text };
  return { key, kind: 'link', link: { title: row.text, slug: row.targetSlug, subtopicId: row.targetSubtopicId } };
}
