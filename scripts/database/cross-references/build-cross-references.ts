import type BetterSqlite3 from 'better-sqlite3';

import { loadCrossReferenceGraph } from './cross-reference-graph';
import { rankLinkedVerses } from './link-ranking';
import { buildTermVectors } from './term-vectors';

/** Creates `cross_references`. Its `target_verse_ids` is a JSON array, strongest link first. */
export function buildCrossReferences(connection: BetterSqlite3.Database): void {
  const textsByVerseId = new Map(connection.prepare<[], [number, string]>('SELECT id, text FROM verses').raw().all());
  const graph = loadCrossReferenceGraph(new Set(textsByVerseId.keys()));
  const termVectors = buildTermVectors(textsByVerseId);

  connection.exec('CREATE TABLE cross_references (verse_id INTEGER PRIMARY KEY, target_verse_ids TEXT NOT NULL)');
  const insertLinks = connection.prepare('INSERT INTO cross_references (verse_id, target_verse_ids) VALUES (?, ?)');
  connection.transaction(() => {
    for (const verseId of graph.outgoingLinks.keys()) {
      insertLinks.run(verseId, JSON.stringify(rankLinkedVerses({ graph, termVectors }, verseId)));
    }
  })();
}
