import { uniq } from 'es-toolkit/array/uniq';

import { findTopicForQuery } from './topic-index-store';
import { listTopicRanges } from './topic-store';
import type { SqlExecutor } from '../../services/database';
import { listVersesInRanges } from '../verses/verse-store';

/** Returns each verse of the topic that `query` names, once, in the order of the topic screen. */
export async function listTopicVerseIds(executor: SqlExecutor, query: string): Promise<number[]> {
  const topic = await findTopicForQuery(executor, query);
  if (!topic) return [];
  const verseLists = await listVersesInRanges(executor, await listTopicRanges(executor, topic));
  return uniq(verseLists.flat().map((verse) => verse.id));
}
