import type BetterSqlite3 from 'better-sqlite3';

import { readCorpus, readPsalmTitles } from './corpus';
import { listFrequentTerms } from './frequent-terms';
import { buildLemmaIndex, buildLemmaPairIndex, buildPsalmTitleIndex } from './lemma-index';
import { buildEnglishWords, buildLexiconTables } from './lexicon-tables';
import { listNameForms } from './name-forms';
import { buildPrecomputedTerms } from './precomputed-terms';
import { listRelatedWordForms } from './related-words';
import { buildVerseTables } from './verse-tables';
import { buildVocabulary } from './vocabulary';

/** Creates the search tables in `connection`, which must already hold `verses`. docs/search.md describes them. */
export function buildSearchIndex(connection: BetterSqlite3.Database): void {
  const corpus = readCorpus(connection);
  const psalmTitles = readPsalmTitles(connection);
  const titleWordings = [...psalmTitles.values()];
  const titleForms = titleWordings.flatMap(({ words }) => words).flatMap(({ form, parts }) => [form, ...parts]);
  const vocabulary = buildVocabulary(corpus, listRelatedWordForms(), [...titleForms, ...listNameForms()]);
  connection.transaction(() => {
    buildTextIndex(connection);
    buildVerseTables(connection, corpus);
    buildLemmaIndex(connection, corpus, vocabulary);
    buildLemmaPairIndex(connection, corpus, vocabulary);
    buildPsalmTitleIndex(connection, psalmTitles, vocabulary);
    buildLexiconTables(connection, corpus, titleWordings, vocabulary);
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
