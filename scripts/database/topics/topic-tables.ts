import type BetterSqlite3 from 'better-sqlite3';

import { FEATURED_THEME_TITLES } from './themes';
import { formatTargetTitle, listSourceItems, type SourceItem } from './topic-items';
import { listDistinctRanges, type SourceSubtopic, type SourceTopic, type TopicTarget } from './topic-model';
import type { NameIndex } from './topic-names';
import { getTopicSlug } from '../../../src/domain/topics/topic-key';

export interface TopicData {
  topics: readonly SourceTopic[];
  /** The names that see-also links use. */
  linkNames: NameIndex;
  /** The names that queries use. */
  aliases: NameIndex;
}

/** The rows to store. A subtopic with no items, and a topic with no such subtopic, are left out. */
interface TopicRecords {
  topicIds: Map<SourceTopic, number>;
  subtopics: Map<SourceSubtopic, { id: number; items: SourceItem[] }>;
}

const SCHEMA = `
  CREATE TABLE topics (
    id INTEGER PRIMARY KEY,
    slug TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    description TEXT,
    is_theme INTEGER NOT NULL,
    featured_position INTEGER,
    passage_count INTEGER NOT NULL
  );
  CREATE TABLE subtopics (
    id INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    naves_heading TEXT,
    passage_count INTEGER NOT NULL
  );
  CREATE TABLE topic_subtopics (
    topic_id INTEGER NOT NULL REFERENCES topics,
    position INTEGER NOT NULL,
    subtopic_id INTEGER NOT NULL REFERENCES subtopics,
    PRIMARY KEY (topic_id, position)
  ) WITHOUT ROWID;
  -- A passage has verse ids, a link has text and a target, and a label has only text.
  CREATE TABLE subtopic_items (
    subtopic_id INTEGER NOT NULL REFERENCES subtopics,
    position INTEGER NOT NULL,
    start_verse_id INTEGER,
    end_verse_id INTEGER,
    text TEXT,
    target_topic_id INTEGER REFERENCES topics,
    target_subtopic_id INTEGER REFERENCES subtopics,
    PRIMARY KEY (subtopic_id, position)
  ) WITHOUT ROWID;
  CREATE TABLE topic_aliases (
    alias_key TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    topic_id INTEGER NOT NULL REFERENCES topics,
    subtopic_id INTEGER REFERENCES subtopics
  ) WITHOUT ROWID;`;

export function writeTopicTables(connection: BetterSqlite3.Database, data: TopicData): void {
  const records = createRecords(data);
  connection.exec(SCHEMA);
  connection.transaction(() => {
    insertSubtopics(connection, records);
    insertTopics(connection, records);
    insertItems(connection, records);
    insertAliases(connection, records, data.aliases);
  })();
}

function createRecords({ topics, linkNames }: TopicData): TopicRecords {
  const records: TopicRecords = { topicIds: new Map(), subtopics: new Map() };
  for (const topic of topics) {
    for (const subtopic of topic.subtopics) {
      if (records.subtopics.has(subtopic)) continue;
      const items = listSourceItems(subtopic, topic.title, linkNames);
      if (items.length > 0) records.subtopics.set(subtopic, { id: records.subtopics.size + 1, items });
    }
    const hasItems = topic.subtopics.some((subtopic) => records.subtopics.has(subtopic));
    if (hasItems) records.topicIds.set(topic, records.topicIds.size + 1);
  }
  return records;
}

function insertSubtopics(connection: BetterSqlite3.Database, records: TopicRecords): void {
  const insertSubtopic = connection.prepare('INSERT INTO subtopics VALUES (?, ?, ?, ?)');
  for (const [subtopic, { id }] of records.subtopics) {
    insertSubtopic.run(id, subtopic.title, subtopic.navesHeading, listDistinctRanges([subtopic]).length);
  }
}

function insertTopics(connection: BetterSqlite3.Database, records: TopicRecords): void {
  const insertTopic = connection.prepare('INSERT INTO topics VALUES (?, ?, ?, ?, ?, ?, ?)');
  const insertMembership = connection.prepare('INSERT INTO topic_subtopics VALUES (?, ?, ?)');
  for (const [{ title, description, isTheme, subtopics }, id] of records.topicIds) {
    const featuredPosition = FEATURED_THEME_TITLES.includes(title) ? FEATURED_THEME_TITLES.indexOf(title) : null;
    const passageCount = listDistinctRanges(subtopics).length;
    insertTopic.run(id, getTopicSlug(title), title, description, Number(isTheme), featuredPosition, passageCount);
    subtopics
      .flatMap((subtopic) => records.subtopics.get(subtopic)?.id ?? [])
      .forEach((subtopicId, position) => insertMembership.run(id, position, subtopicId));
  }
}

function insertItems(connection: BetterSqlite3.Database, records: TopicRecords): void {
  const insertItem = connection.prepare('INSERT INTO subtopic_items VALUES (?, ?, ?, ?, ?, ?, ?)');
  for (const { id, items } of records.subtopics.values()) {
    items.forEach((item, position) => {
      const verseIds = item.kind === 'passage' ? [item.range.startVerseId, item.range.endVerseId] : [null, null];
      const text = item.kind === 'passage' ? null : item.text;
      const targetIds = item.kind === 'link' ? getTargetIds(records, item.target) : [null, null];
      insertItem.run(id, position, ...verseIds, text, ...targetIds);
    });
  }
}

function insertAliases(connection: BetterSqlite3.Database, records: TopicRecords, aliases: NameIndex): void {
  const insertAlias = connection.prepare('INSERT INTO topic_aliases VALUES (?, ?, ?, ?)');
  for (const [key, target] of aliases) {
    insertAlias.run(key, formatTargetTitle(target), ...getTargetIds(records, target));
  }
}

function getTargetIds(
  records: TopicRecords,
  { topic, subtopic }: TopicTarget,
): [topicId: number, subtopicId: number | null] {
  const topicId = records.topicIds.get(topic);
  if (topicId === undefined) throw new Error(`The target topic "${topic.title}" has no items`);
  return [topicId, subtopic && (records.subtopics.get(subtopic)?.id ?? null)];
}
