import { splitUnknownCompounds, type AnalyzedQuery } from '../../domain/search/analyzed-query';
import { listLookupForms, type Lexicon, type LexiconEntry } from '../../domain/search/lexicon';
import { listPrefixes, listTermWords, parseQuery, type QueryTerm } from '../../domain/search/query-parser';
import type { SqlExecutor } from '../../services/database';

interface LexiconRow {
  form: string;
  lemma: string;
  spellings: string;
  relatedLemmas: string;
  asvWords: string;
}

/** Parses `query` and looks its words up, in one statement. */
export async function analyzeQuery(executor: SqlExecutor, query: string): Promise<AnalyzedQuery> {
  const terms = parseQuery(query);
  const lexicon = await loadLexicon(executor, listFormsToLoad(terms), listPrefixes(terms));
  return { text: query.trim(), terms: splitUnknownCompounds(terms, lexicon), lexicon };
}

/** Loads the entries of `forms`, and of each compound whose first part is shorter than one of its `prefixes`. */
export async function loadLexicon(
  executor: SqlExecutor,
  forms: readonly string[],
  prefixes: readonly string[] = [],
): Promise<Lexicon> {
  // '~' sorts after every letter and digit.
  const rows = await executor.selectRows<LexiconRow>(
    `SELECT form, lemma, spellings, related_lemmas AS relatedLemmas, asv_words AS asvWords
     FROM json_each(?) AS requested
     CROSS JOIN word_forms ON form = requested.value
     CROSS JOIN lemmas USING (lemma)
     UNION ALL
     SELECT form, lemma, spellings, related_lemmas, asv_words
     FROM json_each(?) AS prefix
     CROSS JOIN word_forms ON form BETWEEN prefix.value AND prefix.value || '~'
     CROSS JOIN lemmas USING (lemma)
     WHERE first_part_length < length(prefix.value)`,
    [JSON.stringify(forms), JSON.stringify(prefixes)],
  );
  return new Map(rows.map((row) => [row.form, parseLexiconRow(row)]));
}

/** Returns each word, its parts, their possible base forms, and the compound that it could form with the next word. */
function listFormsToLoad(terms: readonly QueryTerm[]): string[] {
  const words = terms.flatMap(listTermWords);
  const typedForms = new Set(words.flatMap(({ form, parts }) => [form, ...parts]));
  const compoundForms = words.map(({ form }, index) => form + (words[index + 1]?.form ?? ''));
  return [...[...typedForms].flatMap(listLookupForms), ...compoundForms];
}

function parseLexiconRow(row: LexiconRow): LexiconEntry {
  return {
    lemma: row.lemma,
    spellings: JSON.parse(row.spellings),
    relatedLemmas: JSON.parse(row.relatedLemmas),
    asvWords: JSON.parse(row.asvWords),
  };
}
