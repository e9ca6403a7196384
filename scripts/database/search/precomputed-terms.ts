import type BetterSqlite3 from 'better-sqlite3';
import { TypedFastBitSet } from 'typedfastbitset';

import { RANKED_VERSE_INDEXES_SQL, VERSE_INDEXES_SQL } from '../../../src/data/search/posting-list-store';
import type { IndexTerm } from '../../../src/domain/search/index-term';

/** A term in this many verses is stored as a bit set, which is smaller than its list, and takes the default ranking. */
const MIN_BITMAP_VERSE_COUNT = 2000;

/** Stores what FTS5 returns for each of `terms`, so that a search does not have to rank it. */
export function buildPrecomputedTerms(connection: BetterSqlite3.Database, terms: readonly IndexTerm[]): void {
  connection.exec(`
    CREATE TABLE precomputed_blobs (id INTEGER PRIMARY KEY, bytes BLOB NOT NULL);
    CREATE TABLE precomputed_terms (
      expression TEXT PRIMARY KEY,
      ranking_id INTEGER NOT NULL, -- a blob of 16-bit verse indexes
      bitmap_id INTEGER -- a blob of 32-bit words; null when the ranking holds exactly the term's verses
    ) WITHOUT ROWID;
  `);
  const saveBlob = createBlobWriter(connection);
  const listVerseIndexes = prepareTermQuery(connection, VERSE_INDEXES_SQL);
  const listRankedVerseIndexes = prepareTermQuery(connection, RANKED_VERSE_INDEXES_SQL);
  const insertTerm = connection.prepare('INSERT INTO precomputed_terms VALUES (?, ?, ?)');
  const defaultRankingId = saveBlob(new Uint16Array(listDefaultRanking(connection)));

  for (const term of terms) {
    const verseIndexes = listVerseIndexes(term);
    if (verseIndexes.length < MIN_BITMAP_VERSE_COUNT) {
      insertTerm.run(term.expression, saveBlob(new Uint16Array(listRankedVerseIndexes(term))), null);
    } else {
      const verseSet = new TypedFastBitSet(verseIndexes);
      verseSet.trim();
      insertTerm.run(term.expression, defaultRankingId, saveBlob(verseSet.words));
    }
  }
}

function prepareTermQuery(connection: BetterSqlite3.Database, columnSql: string): (term: IndexTerm) => number[] {
  const statement = connection
    .prepare<IndexTerm, string>(
      `SELECT ${columnSql} FROM (SELECT :table AS fts_table, :expression AS expression) AS term`,
    )
    .pluck();
  return (term) => JSON.parse(statement.get(term) ?? '[]');
}

/** Returns a function that stores little-endian `values` and returns their id. "jehov"* and "jehova"* share a row. */
function createBlobWriter(connection: BetterSqlite3.Database): (values: Uint16Array | Uint32Array) => number | bigint {
  const insertBlob = connection.prepare('INSERT INTO precomputed_blobs (bytes) VALUES (?)');
  const idsByContent = new Map<string, number | bigint>();
  return (values) => {
    const bytes = Buffer.from(values.buffer);
    const content = bytes.toString('latin1');
    const id = idsByContent.get(content) ?? insertBlob.run(bytes).lastInsertRowid;
    idsByContent.set(content, id);
    return id;
  };
}

/** Orders every verse as `RANKED_VERSE_INDEXES_SQL` would for a term that occurs once in each: BM25, k1 1.2, b 0.75. */
function listDefaultRanking(connection: BetterSqlite3.Database): number[] {
  return connection
    .prepare<[], number>(
      `SELECT verse_index FROM search_verses
       ORDER BY (100 + popularity) / (1 + 1.2 * (0.25 + 0.75 * word_count / avg(word_count) OVER ())) DESC, verse_index`,
    )
    .pluck()
    .all();
}
