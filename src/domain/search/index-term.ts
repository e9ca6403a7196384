import { windowed } from 'es-toolkit/array/windowed';

import { getWordingLemma } from './function-words';

/** One FTS5 lookup. Tokens hold only `a-z`, digits and `_`, and are always quoted, so no input can change the syntax. */
export interface IndexTerm {
  table: 'verses_fts' | 'lemmas_fts' | 'lemma_pairs_fts';
  expression: string;
  /** True when FTS5's rank orders the verses, as it does for a whole word. Otherwise the default ranking does. */
  isRanked: boolean;
}

/** Matches `tokens` side by side, as the ASV writes them. */
export function createExactTerm(tokens: readonly string[]): IndexTerm {
  return { table: 'verses_fts', expression: quotePhrase(tokens), isRanked: false };
}

/** Matches `tokens` side by side, where the last one only has to start a word. */
export function createPrefixTerm(tokens: readonly string[]): IndexTerm {
  return { table: 'verses_fts', expression: `${quotePhrase(tokens)}*`, isRanked: false };
}

/** Matches any forms of `lemmas` side by side in the ASV. */
export function createLemmaTerm(lemmas: readonly string[]): IndexTerm {
  if (lemmas.length === 1) return { table: 'lemmas_fts', expression: `asv:${quotePhrase(lemmas)}`, isRanked: true };
  return { table: 'lemma_pairs_fts', expression: quotePhrase(listPairTokens(lemmas)), isRanked: false };
}

/** Matches any forms of `lemmas` side by side in the KJV or the WEB. */
export function createWordingTerm(lemmas: readonly string[]): IndexTerm {
  return {
    table: 'lemmas_fts',
    expression: `kjv_and_web:${quotePhrase(lemmas.map(getWordingLemma))}`,
    isRanked: false,
  };
}

/** Joins each lemma to the next. "of_god" has far fewer postings to read than "of" and "god" have. */
export function listPairTokens(lemmas: readonly string[]): string[] {
  return windowed(lemmas, 2).map((pair) => pair.join('_'));
}

export function quotePhrase(tokens: readonly string[]): string {
  return `"${tokens.join(' ')}"`;
}
