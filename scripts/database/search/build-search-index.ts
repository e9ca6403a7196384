import type BetterSqlite3 from 'better-sqlite3';

import { readCorpus, type ParallelVerse } from './corpus';
import { listFrequentTerms } from './frequent-terms';
import { buildLemmaIndex } from './lemma-index';
import { buildEnglishWords, buildLexiconTables } from './lexicon-tables';
import { buildPrecomputedTerms } from './precomputed-terms';
import { listRelatedWordForms } from './related-words';
import { computePopularities } from './verse-popularity';
import { buildVocabulary } from './vocabulary';

/** Creates the search tables in `connection`, which must already hold `verses`. docs/search.md describes them. */
export function buildSearchIndex(connection: BetterSqlite3.Database): void {
  const corpus = readCorpus(connection);
  const vocabulary = buildVocabulary(corpus, listRelatedWordForms());
  connection.transaction(() => {
    buildTextIndex(connection);
    buildSearchVerses(connection, corpus);
    buildLemmaIndex(connection, corpus, vocabulary);
    buildLexiconTables(connection, corpus, vocabulary);
    buildEnglishWords(connection, vocabulary);
    buildPrecomputedTerms(connection, listFrequentTerms(corpus, vocabulary));
  })();
}

function buildTextIndex(connection: BetterSqlite3.Database): void {
  connection.exec(`
    CREATE VIRTUAL TABLE verses_fts USING fts5(
      text, book_id UNINDEXED, testament UNINDEXED, content='verses', content_rowid='id'
    );
    INSERT INTO verses_fts (verses_fts) VALUES ('rebuild');
    INSERT INTO verses_fts (verses_fts) VALUES ('optimize');
  `);
}

function buildSearchVerses(connection: BetterSqlite3.Database, corpus: readonly ParallelVerse[]): void {
  connection.exec(`
    CREATE TABLE search_verses (
      verse_index INTEGER PRIMARY KEY,
      verse_id INTEGER NOT NULL,
      word_count INTEGER NOT NULL,
      popularity INTEGER NOT NULL -- 0 to 100
    );
    CREATE INDEX search_verses_by_id ON search_verses (verse_id, popularity);
  `);
  const popularities = computePopularities(corpus.map(({ verseId }) => verseId));
  const insertVerse = connection.prepare('INSERT INTO search_verses VALUES (?, ?, ?, round(? * 100))');
  corpus.forEach(({ verseId, asv }, verseIndex) => {
    insertVerse.run(verseIndex, verseId, asv.words.length, popularities[verseIndex]);
  });
}
