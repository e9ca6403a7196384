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

interface Segment {
  text: string;
  words: Word[];
}

/** Matches a quoted phrase with an optional minus sign, or a run of other characters. An unpaired quote is skipped. */
const SEGMENT_PATTERN = /-?"[^"]*"|[^\s"]+/g;

/** Matches ‘son of man’, but not the apostrophes of "Moses’ brother’s". */
const SINGLE_QUOTED_PATTERN = /(?<=^|[\s-])['‘](\S.*?)['’](?=\s|$)/g;

/** Parses words, `"phrases"`, `OR`, `-exclusions` and `prefix*`. Every string is a valid input. */
export function parseQuery(query: string): QueryTerm[] {
  const segmentTexts = foldQuotes(query).match(SEGMENT_PATTERN) ?? [];
  const segments = segmentTexts
    .map((text) => ({ text, words: splitWords(text) }))
    .filter(({ words }) => words.length > 0);

  const terms: QueryTerm[] = [];
  let operator: Operator = 'and';
  for (const [index, segment] of segments.entries()) {
    if (terms.length > 0 && (segment.text === 'OR' || segment.text === 'AND')) {
      operator = segment.text === 'OR' ? 'or' : 'and';
      continue;
    }
    terms.push(...parseSegment(segment, operator, index === segments.length - 1));
    operator = 'and';
  }
  return terms;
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
export function createWordTerms(words: Word[], operator: Operator, endsWithPrefix: boolean): QueryTerm[] {
  if (operator === 'not' && words.length > 1) return [{ kind: 'phrase', operator, words }];
  return words.map((word, index) => ({
    kind: 'word',
    operator: index === 0 ? operator : 'and',
    word,
    isPrefix: endsWithPrefix && index === words.length - 1,
  }));
}

/** Single quotes mark a phrase only in a query with no double quotes, where they cannot be a nested quotation. */
function foldQuotes(query: string): string {
  const text = query.replace(/[“”„«»]/g, '"');
  return text.includes('"') ? text : text.replace(SINGLE_QUOTED_PATTERN, '"$1"');
}

function parseSegment({ text, words }: Segment, precedingOperator: Operator, isLastSegment: boolean): QueryTerm[] {
  const isExcluded = /^-[^-]/.test(text);
  const operator = isExcluded ? 'not' : precedingOperator;
  if (text.endsWith('"')) return [{ kind: 'phrase', operator, words }];

  // A numeral is complete as typed: "10" must not match "tent".
  const mayBeIncomplete = isLastSegment && !isExcluded && !/\d/.test(text);
  return createWordTerms(words, operator, mayBeIncomplete || text.endsWith('*'));
}
