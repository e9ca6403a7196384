import { getWordingLemma } from './function-words';

/** One FTS5 lookup. Tokens hold only `a-z` and digits, and are always quoted, so no input can change the syntax. */
export interface IndexTerm {
  table: 'verses_fts' | 'lemmas_fts';
  expression: string;
  /**
   * False when the default ranking orders the verses. BM25 reads a phrase's postings a second time, and gives the same
   * order to verses that have the phrase once.
   */
  isRanked: boolean;
}

/** Matches `tokens` side by side, as the ASV writes them. */
export function createExactTerm(tokens: readonly string[]): IndexTerm {
  return { table: 'verses_fts', expression: quotePhrase(tokens), isRanked: tokens.length === 1 };
}

/** Matches `tokens` side by side, where the last one only has to start a word. */
export function createPrefixTerm(tokens: readonly string[]): IndexTerm {
  return { table: 'verses_fts', expression: `${quotePhrase(tokens)}*`, isRanked: tokens.length === 1 };
}

/** Matches any forms of `lemmas` side by side in the ASV. */
export function createLemmaTerm(lemmas: readonly string[]): IndexTerm {
  return { table: 'lemmas_fts', expression: `asv:${quotePhrase(lemmas)}`, isRanked: lemmas.length === 1 };
}

/** Matches any forms of `lemmas` side by side in the KJV or the WEB. */
export function createWordingTerm(lemmas: readonly string[]): IndexTerm {
  return {
    table: 'lemmas_fts',
    expression: `kjv_and_web:${quotePhrase(lemmas.map(getWordingLemma))}`,
    isRanked: false,
  };
}

export function quotePhrase(tokens: readonly string[]): string {
  return `"${tokens.join(' ')}"`;
}
