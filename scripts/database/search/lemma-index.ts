import type BetterSqlite3 from 'better-sqlite3';

import type { ParallelVerse, Wording } from './corpus';
import { listLemmas, listSecondarySpellings, type Vocabulary } from './vocabulary';
import { getWordingLemma } from '../../../src/domain/search/function-words';
import { listPairTokens } from '../../../src/domain/search/index-term';

/** No phrase matches across this token, because the normalizer spells every numeral out. */
const SEGMENT_SEPARATOR = ' 0 ';

/** Creates `lemmas_fts`, whose rowid is the verse index. It is contentless, so no KJV or WEB text can be displayed. */
export function buildLemmaIndex(
  connection: BetterSqlite3.Database,
  corpus: readonly ParallelVerse[],
  vocabulary: Vocabulary,
): void {
  connection.exec(`CREATE VIRTUAL TABLE lemmas_fts USING fts5(asv, kjv_and_web, content='', tokenize='ascii')`);
  const insertVerse = connection.prepare('INSERT INTO lemmas_fts (rowid, asv, kjv_and_web) VALUES (?, ?, ?)');
  corpus.forEach(({ asv, kjv, web }, verseIndex) => {
    const otherSegments = [kjv, web].map((wording) => listLemmas(vocabulary, wording).map(getWordingLemma).join(' '));
    insertVerse.run(BigInt(verseIndex), formatAsvLemmas(vocabulary, asv), otherSegments.join(SEGMENT_SEPARATOR));
  });
  connection.exec(`INSERT INTO lemmas_fts (lemmas_fts) VALUES ('optimize')`);
}

/** Creates `lemma_pairs_fts`, which finds the ASV's words in a typed order. Its rowid is the verse index. */
export function buildLemmaPairIndex(
  connection: BetterSqlite3.Database,
  corpus: readonly ParallelVerse[],
  vocabulary: Vocabulary,
): void {
  connection.exec(
    `CREATE VIRTUAL TABLE lemma_pairs_fts USING fts5(pairs, content='', columnsize=0, tokenize="ascii tokenchars '_'")`,
  );
  const insertVerse = connection.prepare('INSERT INTO lemma_pairs_fts (rowid, pairs) VALUES (?, ?)');
  corpus.forEach(({ asv }, verseIndex) => {
    insertVerse.run(BigInt(verseIndex), listPairTokens(listLemmas(vocabulary, asv)).join(' '));
  });
  connection.exec(`INSERT INTO lemma_pairs_fts (lemma_pairs_fts) VALUES ('optimize')`);
}

/** Creates `psalm_titles_fts`, whose rowid is the chapter. */
export function buildPsalmTitleIndex(
  connection: BetterSqlite3.Database,
  psalmTitles: ReadonlyMap<number, Wording>,
  vocabulary: Vocabulary,
): void {
  connection.exec(
    `CREATE VIRTUAL TABLE psalm_titles_fts USING fts5(lemmas, content='', columnsize=0, tokenize='ascii')`,
  );
  const insertTitle = connection.prepare('INSERT INTO psalm_titles_fts (rowid, lemmas) VALUES (?, ?)');
  for (const [chapter, title] of psalmTitles) insertTitle.run(BigInt(chapter), formatAsvLemmas(vocabulary, title));
}

function formatAsvLemmas(vocabulary: Vocabulary, wording: Wording): string {
  const secondaryLemmas = listSecondarySpellings(vocabulary, wording).map(({ lemma }) => lemma);
  return [listLemmas(vocabulary, wording).join(' '), ...secondaryLemmas].join(SEGMENT_SEPARATOR);
}
