import { isAsvForm, type Lexicon } from './lexicon';
import { splitWords, type Word } from './normalizer';

/** How a term combines with the terms before it. */
export type Operator = 'and' | 'or' | 'not';

export interface WordTerm {
  kind: 'word';
  operator: Operator;
  word: Word;
  /** True when the word also matches the longer words that start with it. */
  isPrefix: boolean;
}

export interface PhraseTerm {
  kind: 'phrase';
  operator: Operator;
  words: Word[];
}

export type QueryTerm = WordTerm | PhraseTerm;

/** Matches a quoted phrase with an optional minus sign, or a run of other characters. An unpaired quote is skipped. */
const SEGMENT_PATTERN = /-?"[^"]*"|[^\s"]+/g;

/** Parses words, `"phrases"`, `OR`, `-exclusions` and `prefix*`. Every string is a valid input. */
export function parseQuery(query: string): QueryTerm[] {
  const allSegments = query.replace(/[“”„«»]/g, '"').match(SEGMENT_PATTERN) ?? [];
  const segments = allSegments.filter((segment) => splitWords(segment).length > 0);

  const terms: QueryTerm[] = [];
  let operator: Operator = 'and';
  for (const [index, segment] of segments.entries()) {
    const isLastSegment = index === segments.length - 1;
    const isBetweenTerms = terms.length > 0 && !isLastSegment;
    if (isBetweenTerms && (segment === 'OR' || segment === 'AND')) {
      operator = segment === 'OR' ? 'or' : 'and';
      continue;
    }
    terms.push(...parseSegment(segment, operator, isLastSegment));
    operator = 'and';
  }
  return terms;
}

/** Treats the parts of a hyphenated word that the ASV lacks, such as "God-fearing", as separate words. */
export function splitUnknownCompounds(terms: readonly QueryTerm[], lexicon: Lexicon): QueryTerm[] {
  return terms.flatMap((term) => {
    if (term.kind === 'phrase' || term.word.parts.length === 1 || isAsvForm(lexicon, term.word.form)) return [term];
    const words = term.word.parts.map((part) => ({ form: part, parts: [part], isPossessive: false }));
    return createWordTerms(words, term.operator, term.isPrefix);
  });
}

export function listPrefixes(terms: readonly QueryTerm[]): string[] {
  return terms.flatMap((term) => (term.kind === 'word' && term.isPrefix ? [term.word.form] : []));
}

export function listTermWords(term: QueryTerm): Word[] {
  return term.kind === 'word' ? [term.word] : term.words;
}

/** Returns the words that are not excluded, in the typed order. */
export function listIncludedWords(terms: readonly QueryTerm[]): Word[] {
  return terms.filter((term) => term.operator !== 'not').flatMap(listTermWords);
}

/** Returns the terms for unquoted `words` that were typed with no space between them, such as "faith,hope". */
function createWordTerms(words: Word[], operator: Operator, endsWithPrefix: boolean): QueryTerm[] {
  if (operator === 'not' && words.length > 1) return [{ kind: 'phrase', operator, words }];
  return words.map((word, index) => ({
    kind: 'word',
    operator: index === 0 ? operator : 'and',
    word,
    isPrefix: endsWithPrefix && index === words.length - 1,
  }));
}

function parseSegment(segment: string, precedingOperator: Operator, isLastSegment: boolean): QueryTerm[] {
  const isExcluded = /^-[^-]/.test(segment);
  const operator = isExcluded ? 'not' : precedingOperator;
  const words = splitWords(segment);
  if (segment.endsWith('"')) return [{ kind: 'phrase', operator, words }];

  // A numeral is complete as typed: "10" must not match "tent".
  const mayBeIncomplete = isLastSegment && !isExcluded && !/\d/.test(segment);
  return createWordTerms(words, operator, mayBeIncomplete || segment.endsWith('*'));
}
