import type BetterSqlite3 from 'better-sqlite3';

import type { ParallelVerse } from './corpus';
import { listLemmas, listSecondarySpellings, type Vocabulary } from './vocabulary';
import { getWordingLemma } from '../../../src/domain/search/function-words';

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
    const secondaryLemmas = listSecondarySpellings(vocabulary, asv).map(({ lemma }) => lemma);
    const asvSegments = [listLemmas(vocabulary, asv).join(' '), ...secondaryLemmas];
    const otherSegments = [kjv, web].map((wording) => listLemmas(vocabulary, wording).map(getWordingLemma).join(' '));
    insertVerse.run(BigInt(verseIndex), asvSegments.join(SEGMENT_SEPARATOR), otherSegments.join(SEGMENT_SEPARATOR));
  });
  connection.exec(`INSERT INTO lemmas_fts (lemmas_fts) VALUES ('optimize')`);
}
