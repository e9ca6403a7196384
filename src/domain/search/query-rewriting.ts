import { uniq } from 'es-toolkit/array/uniq';

import type { AnalyzedQuery } from './analyzed-query';
import { getEntry } from './lexicon';
import { splitTokens } from './normalizer';
import { listIncludedWords } from './query-parser';
import type { WordAlternatives } from './search-result';

const MAX_ALTERNATIVE_WORD_COUNT = 2;

/** Matches a word as typed, without a leading minus sign or a possessive ending. */
const TYPED_WORD_PATTERN = /[a-zÀ-ɏ]+(?:-[a-zÀ-ɏ]+)*/gi;

/** Replaces each word of `query` whose form is a key of `replacements`. Operators, quotes and other words stay. */
export function replaceWords(query: string, replacements: ReadonlyMap<string, string>): string {
  return query.replace(TYPED_WORD_PATTERN, (typedWord) => {
    const replacement = replacements.get(splitTokens(typedWord).join(''));
    if (replacement === undefined) return typedWord;
    return /^[A-Z]/.test(typedWord) ? replacement.charAt(0).toUpperCase() + replacement.slice(1) : replacement;
  });
}

/** Offers the ASV's words for the modern words of a query. Words that the ASV never uses come first. */
export function listWordAlternatives({ text, terms, lexicon }: AnalyzedQuery): WordAlternatives[] {
  return uniq(listIncludedWords(terms).map(({ form }) => form))
    .map((form) => ({ form, entry: getEntry(lexicon, form) }))
    .filter(({ entry }) => entry.asvWords.length > 0)
    .sort((left, right) => left.entry.spellings.length - right.entry.spellings.length)
    .slice(0, MAX_ALTERNATIVE_WORD_COUNT)
    .map(({ form, entry }) => ({
      typedWord: form,
      replacements: entry.asvWords.map((word) => ({ word, query: replaceWords(text, new Map([[form, word]])) })),
    }));
}
