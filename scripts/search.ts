import { createInterface } from 'node:readline';

import { runTimedSearch } from './benchmarks/search-runner';
import { openNodeDatabase } from './node-database';
import { resolveReference } from '../src/data/references/reference-store';
import { listTopicVerseIds } from '../src/data/topics/topic-verse-ids';
import type { Database } from '../src/services/database';

/** Reads one query a line from standard input, and prints one JSON line for each. */
async function printSearchResults(): Promise<void> {
  const database = await openNodeDatabase();
  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const { matches, suggestions, matchMs, suggestionMs } = await runTimedSearch(database, { query });
    const result = {
      query,
      totalCount: matches.totalCount,
      verseIds: matches.verseIds,
      suggestedVerseIds: suggestions.verses.map(({ verseId }) => verseId),
      referenceVerseIds: await listReferenceVerseIds(database, query),
      topicVerseIds: await listTopicVerseIds(database, query),
      correctedQuery: suggestions.correctedQuery,
      asvWords: suggestions.wordAlternatives.flatMap(({ replacements }) => replacements.map(({ word }) => word)),
      matchMs: Number(matchMs.toFixed(3)),
      suggestionMs: Number(suggestionMs.toFixed(3)),
    };
    console.log(JSON.stringify(result));
  }
  await database.closeConnection();
}

async function listReferenceVerseIds(database: Database, query: string): Promise<number[]> {
  const reference = await resolveReference(database, query);
  if (reference?.kind !== 'passage') return [];
  return reference.passages.flatMap(({ verses }) => verses.map(({ id }) => id));
}

printSearchResults().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
