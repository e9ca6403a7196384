import type { TypedFastBitSet } from 'typedfastbitset';

import { loadPostingLists } from './posting-list-store';
import { getVerseTable } from './verse-table-store';
import type { AnalyzedQuery } from '../../domain/search/analyzed-query';
import { buildMatchPlan, listClauseTerms } from '../../domain/search/match-plan';
import { uniteTerms } from '../../domain/search/posting-list';
import type { SearchFilter } from '../../domain/search/search-request';
import { listExpressions, listFeatures } from '../../domain/search/suggestion-features';
import {
  findCandidates,
  rankCandidates,
  type Candidate,
  type VerseStatistics,
} from '../../domain/search/suggestion-scoring';
import { createFilterSet, getVerseId } from '../../domain/search/verse-table';
import type { SqlExecutor } from '../../services/database';

/** Returns the verses whose ASV, KJV or WEB wording most resembles `query`, best first. Matches are among them. */
export async function listSimilarVerseIds(
  executor: SqlExecutor,
  query: AnalyzedQuery,
  filter: SearchFilter,
): Promise<number[]> {
  const verseTable = await getVerseTable(executor);
  const allowedSet = createFilterSet(verseTable, filter).difference(await findExcludedSet(executor, query));

  const features = listFeatures(query);
  const verseIndexesByExpression = await loadVerseIndexLists(executor, listExpressions(features));
  const verseCount = verseTable.verseIds.length;
  const candidates = findCandidates(features, { verseIndexesByExpression, verseCount }, allowedSet);
  if (candidates.length === 0) return [];

  const verseIndexes = rankCandidates(await loadStatistics(executor, candidates));
  return verseIndexes.map((verseIndex) => getVerseId(verseTable, verseIndex));
}

async function findExcludedSet(executor: SqlExecutor, query: AnalyzedQuery): Promise<TypedFastBitSet> {
  const excludedTerms = buildMatchPlan(query).excludedClauses.flatMap(listClauseTerms);
  return uniteTerms(excludedTerms, await loadPostingLists(executor, excludedTerms));
}

async function loadVerseIndexLists(
  executor: SqlExecutor,
  expressions: readonly string[],
): Promise<Map<string, number[]>> {
  const rows = await executor.selectRows<{ expression: string; verseIndexes: string }>(
    `SELECT requested.value AS expression,
       (SELECT json_group_array(rowid) FROM lemmas_fts(requested.value)) AS verseIndexes
     FROM json_each(?) AS requested`,
    [JSON.stringify(expressions)],
  );
  return new Map(rows.map(({ expression, verseIndexes }) => [expression, JSON.parse(verseIndexes)]));
}

function loadStatistics(
  executor: SqlExecutor,
  candidates: readonly Candidate[],
): Promise<(Candidate & VerseStatistics)[]> {
  return executor.selectRows(
    `SELECT verse_index AS verseIndex, candidate.value ->> 'score' AS score, word_count AS wordCount, popularity
     FROM json_each(?) AS candidate
     CROSS JOIN search_verses ON verse_index = candidate.value ->> 'verseIndex'`,
    [JSON.stringify(candidates)],
  );
}
