import type { HighlightColor } from '../../domain/annotations';
import {
  EMPTY_ANNOTATION_FILTER,
  type Annotation,
  type AnnotationContent,
  type AnnotationFilter,
  type AnnotationKind,
  type AnnotationOrder,
} from '../../domain/notes/annotation';
import type { SqlExecutor, SqlValue } from '../../services/database';
import { PAGE_SIZE } from '../pagination';
import { selectCount } from '../select-count';
import { listVerses } from '../verses/verse-store';

type AnnotationRow = AnnotationContent & { verseId: number; color: HighlightColor | null; timestamp: number };

export interface AnnotationPage {
  annotations: Annotation[];
  /** The number of matches on all pages. */
  matchCount: number;
}

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

// These select only keys, so that sorting and skipping rows never reads a note's text.
// A journal entry sorts by created_at, because editing it must not move it away from its date.
const KEY_SELECTS: readonly { kind: AnnotationKind; sql: string }[] = [
  {
    kind: 'note',
    sql: `SELECT 'note' AS kind, verse_id, NULL AS date, updated_at AS timestamp FROM notes AS source`,
  },
  {
    kind: 'highlight',
    sql: `SELECT 'highlight' AS kind, verse_id, NULL AS date, updated_at AS timestamp FROM highlights AS source`,
  },
  {
    kind: 'journalEntry',
    sql: `SELECT 'journalEntry' AS kind, verse_id, date, created_at AS timestamp FROM journal_entries AS source`,
  },
];

/** Each order is total, so consecutive pages neither repeat nor skip a row. */
const ORDER_TERMS: Record<AnnotationOrder, string> = {
  newest: 'timestamp DESC, verse_id, kind DESC, date DESC',
  canonical: 'verse_id, kind DESC, date DESC',
};

/** Returns one page of the notes, highlights and journal entries that match `filter`. */
export async function getAnnotationPage(
  executor: SqlExecutor,
  filter: AnnotationFilter,
  order: AnnotationOrder,
  offset: number = 0,
): Promise<AnnotationPage> {
  const keySelect = buildKeySelect(filter);
  // A search reads every text, so its page and its count share one scan.
  // Without a search, two statements are faster, because each uses its own indexes.
  const isSearch = filter.searchTerms.length > 0;
  const matchSql = isSearch ? `SELECT *, count(*) OVER () AS searchCount FROM (${keySelect.sql})` : keySelect.sql;
  const rows = await executor.selectRows<AnnotationRow & { searchCount?: number }>(
    `SELECT page.*, verse_id AS verseId,
       (SELECT color FROM highlights WHERE verse_id = page.verse_id) AS color,
       CASE kind
         WHEN 'note' THEN (SELECT text FROM notes WHERE verse_id = page.verse_id)
         WHEN 'journalEntry' THEN (SELECT text FROM journal_entries WHERE date = page.date)
       END AS text
     FROM (${matchSql} ORDER BY ${ORDER_TERMS[order]} LIMIT ? OFFSET ?) AS page
     ORDER BY ${ORDER_TERMS[order]}`,
    [...keySelect.parameters, PAGE_SIZE, offset],
  );
  const verseIds = rows.map((row) => row.verseId);
  const versesById = new Map((await listVerses(executor, verseIds)).map((verse) => [verse.id, verse]));
  const annotations = rows.map((row) => ({ ...row, verse: versesById.get(row.verseId) ?? null }));
  const isOnlyPage = offset === 0 && rows.length < PAGE_SIZE;
  if (isOnlyPage) return { annotations, matchCount: rows.length };
  return { annotations, matchCount: rows[0]?.searchCount ?? (await countAnnotations(executor, filter)) };
}

export function countAnnotations(
  executor: SqlExecutor,
  filter: AnnotationFilter = EMPTY_ANNOTATION_FILTER,
): Promise<number> {
  const { sql, parameters } = buildKeySelect(filter);
  return selectCount(executor, `SELECT count(*) AS count FROM (${sql})`, parameters);
}

function buildKeySelect(filter: AnnotationFilter): SqlFragment {
  const selects: string[] = [];
  const parameters: SqlValue[] = [];
  for (const { kind, sql } of KEY_SELECTS) {
    if (filter.kind !== 'all' && filter.kind !== kind) continue;
    const conditions = kind === 'highlight' ? listHighlightConditions(filter) : listTextConditions(filter);
    const conditionSql = conditions.map((condition) => condition.sql).join(' AND ');
    selects.push(conditions.length === 0 ? sql : `${sql} WHERE ${conditionSql}`);
    parameters.push(...conditions.flatMap((condition) => condition.parameters));
  }
  return { sql: selects.join(' UNION ALL '), parameters };
}

function listHighlightConditions({ color, searchTerms }: AnnotationFilter): SqlFragment[] {
  if (searchTerms.length > 0) return [{ sql: 'false', parameters: [] }];
  return color === null ? [] : [{ sql: 'color = ?', parameters: [color] }];
}

function listTextConditions({ color, searchTerms }: AnnotationFilter): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (color !== null) {
    conditions.push({
      sql: 'EXISTS (SELECT 1 FROM highlights WHERE verse_id = source.verse_id AND color = ?)',
      parameters: [color],
    });
  }
  if (searchTerms.length > 0) {
    // instr has no wildcards, so "%" and "_" in a term are plain text.
    conditions.push({
      sql: 'NOT EXISTS (SELECT 1 FROM json_each(?) AS term WHERE instr(source.search_text, term.value) = 0)',
      parameters: [JSON.stringify(searchTerms)],
    });
  }
  return conditions;
}
