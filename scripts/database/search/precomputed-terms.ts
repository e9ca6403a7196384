import type BetterSqlite3 from 'better-sqlite3';
import { TypedFastBitSet } from 'typedfastbitset';

import type { FrequentTerm } from './frequent-terms';
import { VERSE_INDEXES_SQL } from '../../../src/data/search/posting-list-store';
import type { IndexTerm } from '../../../src/domain/search/index-term';

/** A term that occurs this often is stored as a bit set, which is smaller than its list, and takes the default ranking. */
const MIN_BITMAP_OCCURRENCE_COUNT = 2200;

/** Stores what FTS5 returns for each of `terms`, so that a search does not have to compute it. */
export function buildPrecomputedTerms(connection: BetterSqlite3.Database, terms: readonly FrequentTerm[]): void {
  connection.exec(`
    CREATE TABLE precomputed_blobs (id INTEGER PRIMARY KEY, bytes BLOB NOT NULL);
    CREATE TABLE precomputed_terms (
      expression TEXT PRIMARY KEY,
      blob_id INTEGER NOT NULL,
      bitmap_verse_count INTEGER -- null when the blob holds 16-bit verse indexes, not the 32-bit words of a bit set
    ) WITHOUT ROWID;
  `);
  const saveBlob = createBlobWriter(connection);
  const listVerseIndexes = prepareTermQuery(connection);
  const insertTerm = connection.prepare('INSERT INTO precomputed_terms VALUES (?, ?, ?)');

  for (const { term, occurrenceCount } of terms) {
    if (occurrenceCount < MIN_BITMAP_OCCURRENCE_COUNT) {
      insertTerm.run(term.expression, saveBlob(new Uint16Array(listVerseIndexes(term))), null);
    } else {
      const verseSet = new TypedFastBitSet(listVerseIndexes({ ...term, isRanked: false }));
      verseSet.trim();
      insertTerm.run(term.expression, saveBlob(verseSet.words), verseSet.size());
    }
  }
}

function prepareTermQuery(connection: BetterSqlite3.Database): (term: IndexTerm) => number[] {
  const statement = connection
    .prepare<[string], string>(`SELECT ${VERSE_INDEXES_SQL} FROM json_each(?) AS term`)
    .pluck();
  return (term) => JSON.parse(statement.get(JSON.stringify([term])) ?? '[]');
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
