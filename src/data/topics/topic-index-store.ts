import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { splitWords } from '../../domain/search/normalizer';
import { replaceWords } from '../../domain/search/query-rewriting';
import { buildTopicPath, type TopicSummary } from '../../domain/topics/topic';
import { getTopicKey, getTopicSlug, listQueryKeys } from '../../domain/topics/topic-key';
import type { SqlExecutor } from '../../services/database';
import { analyzeQuery } from '../search/lexicon-store';
import { checkSpelling } from '../search/spelling-store';

type TopicSummaryRow = Omit<TopicSummary, 'isTheme'> & { isTheme: 0 | 1 };

const SUMMARY_COLUMNS = 'slug, NULL AS subtopicId, title, is_theme AS isTheme, passage_count AS passageCount';

/** A shorter Nave's heading is close to too many unrelated words: "Elohim" would resolve to Elim. */
const MIN_CORRECTED_TITLE_LENGTH = 8;

/** Returns the topic or subtopic that the whole of `query` names, as typed or with its spelling corrected, or null. */
export async function findTopicForQuery(executor: SqlExecutor, query: string): Promise<TopicSummary | null> {
  const { topic, hasMisspelledWord } = await lookUpTopic(executor, query);
  if (topic || !hasMisspelledWord) return topic;

  const { corrections } = await checkSpelling(executor, await analyzeQuery(executor, query));
  if (corrections.size === 0) return null;
  const { topic: correctedTopic } = await lookUpTopic(executor, replaceWords(query, corrections));
  if (!correctedTopic) return null;
  return correctedTopic.isTheme || correctedTopic.title.length >= MIN_CORRECTED_TITLE_LENGTH ? correctedTopic : null;
}

/** One statement answers both questions, because most queries name no topic and need no correction. */
async function lookUpTopic(
  executor: SqlExecutor,
  query: string,
): Promise<{ topic: TopicSummary | null; hasMisspelledWord: boolean }> {
  const keys = listQueryKeys(query);
  if (keys.length === 0) return { topic: null, hasMisspelledWord: false };

  // The start of a known word is half-typed, not misspelled. '~' sorts after every letter and digit.
  const [row] = await executor.selectRows<(TopicSummaryRow | { slug: null }) & { hasMisspelledWord: 0 | 1 }>(
    `SELECT topic.*, hasMisspelledWord
     FROM (
       SELECT count(*) > 0 AS hasMisspelledWord FROM json_each(?) AS word
       WHERE word.value NOT IN english_words
         AND NOT EXISTS (SELECT 1 FROM word_forms WHERE form BETWEEN word.value AND word.value || '~'))
     LEFT JOIN (
       SELECT topics.slug, topic_aliases.subtopic_id AS subtopicId, topic_aliases.title, topics.is_theme AS isTheme,
         coalesce(subtopics.passage_count, topics.passage_count) AS passageCount
       FROM json_each(?) AS candidate
       CROSS JOIN topic_aliases ON topic_aliases.alias_key = candidate.value
       JOIN topics ON topics.id = topic_aliases.topic_id
       LEFT JOIN subtopics ON subtopics.id = topic_aliases.subtopic_id
       ORDER BY candidate.key LIMIT 1) AS topic`,
    [JSON.stringify(splitWords(query).flatMap(({ parts }) => parts)), JSON.stringify(keys)],
  );
  return {
    topic: row && row.slug !== null ? parseSummaryRow(row) : null,
    hasMisspelledWord: row?.hasMisspelledWord === 1,
  };
}

/**
 * Returns the topic that `searchText` names, then themes with an alias that starts with it, then topics whose title
 * starts with it, then topics with a later word that does.
 */
export async function searchTopics(executor: SqlExecutor, searchText: string): Promise<TopicSummary[]> {
  // Keys and slugs hold only letters, digits and hyphens, so they need no GLOB escaping.
  const key = getTopicKey(searchText);
  const slug = getTopicSlug(searchText);
  if (key === '') return [];

  const namedTopic = await findTopicForQuery(executor, searchText);
  const rows = await executor.selectRows<TopicSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM topics
     WHERE replace(slug, '-', '') GLOB ? OR slug GLOB ?
       OR (is_theme AND id IN (SELECT topic_id FROM topic_aliases WHERE alias_key GLOB ? AND subtopic_id IS NULL))
     ORDER BY is_theme DESC, slug GLOB ? DESC, slug`,
    [`${key}*`, `*-${slug}*`, `${key}*`, `${slug}*`],
  );
  return uniqBy(compact([namedTopic, ...rows.map(parseSummaryRow)]), buildTopicPath);
}

export async function listTopicsByLetter(executor: SqlExecutor, letter: string): Promise<TopicSummary[]> {
  const rows = await executor.selectRows<TopicSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM topics WHERE slug GLOB ? ORDER BY slug`,
    [`${letter.toLowerCase()}*`],
  );
  return rows.map(parseSummaryRow);
}

export async function listThemes(executor: SqlExecutor): Promise<TopicSummary[]> {
  const rows = await executor.selectRows<TopicSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM topics WHERE is_theme ORDER BY slug`,
  );
  return rows.map(parseSummaryRow);
}

export async function listFeaturedThemes(executor: SqlExecutor): Promise<TopicSummary[]> {
  const rows = await executor.selectRows<TopicSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM topics WHERE featured_position IS NOT NULL ORDER BY featured_position`,
  );
  return rows.map(parseSummaryRow);
}

function parseSummaryRow({ slug, subtopicId, title, isTheme, passageCount }: TopicSummaryRow): TopicSummary {
  return { slug, subtopicId, title, isTheme: isTheme === 1, passageCount };
}
