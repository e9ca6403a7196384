import { getEntry, isAsvForm, type Lexicon, type LexiconEntry } from './lexicon';
import { createWordTerms, listIncludedWords, type QueryTerm } from './query-parser';

/** A parsed query with the lexicon entries of its words. */
export interface AnalyzedQuery {
  text: string;
  terms: QueryTerm[];
  lexicon: Lexicon;
}

/** Treats the parts of a hyphenated word that the ASV lacks, such as "God-fearing", as separate words. */
export function splitUnknownCompounds(terms: readonly QueryTerm[], lexicon: Lexicon): QueryTerm[] {
  return terms.flatMap((term) => {
    if (term.kind === 'phrase' || term.word.parts.length === 1 || isAsvForm(lexicon, term.word.form)) return [term];
    const words = term.word.parts.map((part) => ({ form: part, parts: [part], isPossessive: false }));
    return createWordTerms(words, term.operator, term.isPrefix);
  });
}

/** Returns the entry of each word that is not excluded, in the typed order. */
export function listIncludedEntries({ terms, lexicon }: AnalyzedQuery): LexiconEntry[] {
  return listIncludedWords(terms).map(({ form }) => getEntry(lexicon, form));
}
