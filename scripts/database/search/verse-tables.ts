import type BetterSqlite3 from 'better-sqlite3';

import type { ParallelVerse } from './corpus';
import { computePopularities } from './verse-popularity';

/** Creates `search_verses`, with one row for each verse, and `verse_table`, the one row that the app keeps in memory. */
export function buildVerseTables(connection: BetterSqlite3.Database, corpus: readonly ParallelVerse[]): void {
  connection.exec(`
    CREATE TABLE search_verses (
      verse_index INTEGER PRIMARY KEY,
      verse_id INTEGER NOT NULL,
      word_count INTEGER NOT NULL,
      popularity INTEGER NOT NULL -- 0 to 100
    );
    CREATE INDEX search_verses_by_id ON search_verses (verse_id, popularity);
    CREATE TABLE verse_table (
      verse_ids BLOB NOT NULL, -- 32-bit integers
      default_ranking BLOB NOT NULL, -- 16-bit verse indexes
      default_ranks BLOB NOT NULL -- the 16-bit position of each verse in default_ranking
    );
  `);
  const verseIds = corpus.map(({ verseId }) => verseId);
  const popularities = computePopularities(verseIds);
  const insertVerse = connection.prepare('INSERT INTO search_verses VALUES (?, ?, ?, round(? * 100))');
  corpus.forEach(({ verseId, asv }, verseIndex) => {
    insertVerse.run(verseIndex, verseId, asv.words.length, popularities[verseIndex]);
  });

  const defaultRanking = new Uint16Array(listDefaultRanking(connection));
  const defaultRanks = new Uint16Array(defaultRanking.length);
  for (const [rank, verseIndex] of defaultRanking.entries()) defaultRanks[verseIndex] = rank;
  const columns = [new Uint32Array(verseIds), defaultRanking, defaultRanks];
  connection.prepare('INSERT INTO verse_table VALUES (?, ?, ?)').run(columns.map(({ buffer }) => Buffer.from(buffer)));
}

/** Orders every verse as the index rank would for a term that occurs once in each: BM25 with k1 1.2 and b 0.75. */
function listDefaultRanking(connection: BetterSqlite3.Database): number[] {
  return connection
    .prepare<[], number>(
      `SELECT verse_index FROM search_verses
       ORDER BY (100 + popularity) / (1 + 1.2 * (0.25 + 0.75 * word_count / avg(word_count) OVER ())) DESC, verse_index`,
    )
    .pluck()
    .all();
}
