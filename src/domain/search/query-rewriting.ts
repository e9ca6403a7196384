import { getEntry, type Lexicon } from './lexicon';
import { splitTokens, type Word } from './normalizer';
import type { WordAlternatives } from './search-result';

const MAX_ALTERNATIVE_WORD_COUNT = 2;

/** Matches a word as typed, without a leading minus sign or a possessive ending. */
const TYPED_WORD_PATTERN = /[a-zÀ-ɏ]+(?:-[a-zÀ-ɏ]+)*/gi;

/** Replaces each word of `query` whose form is a key of `replacements`. Operators, quotes and other words stay. */
export function replaceWords(query: string, replacements: ReadonlyMap<string, string>): string {
  return query.trim().replace(TYPED_WORD_PATTERN, (typedWord) => {
    const replacement = replacements.get(splitTokens(typedWord).join(''));
    if (replacement === undefined) return typedWord;
    return /^[A-Z]/.test(typedWord) ? replacement.charAt(0).toUpperCase() + replacement.slice(1) : replacement;
  });
}

/** Offers the ASV's words for the modern `words` of `query`. Words that the ASV never uses come first. */
export function listWordAlternatives(query: string, words: readonly Word[], lexicon: Lexicon): WordAlternatives[] {
  return [...new Set(words.map(({ form }) => form))]
    .map((form) => ({ form, entry: getEntry(lexicon, form) }))
    .filter(({ entry }) => entry.asvWords.length > 0)
    .sort((left, right) => left.entry.spellings.length - right.entry.spellings.length)
    .slice(0, MAX_ALTERNATIVE_WORD_COUNT)
    .map(({ form, entry }) => ({
      typedWord: form,
      replacements: entry.asvWords.map((word) => ({ word, query: replaceWords(query, new Map([[form, word]])) })),
    }));
}
