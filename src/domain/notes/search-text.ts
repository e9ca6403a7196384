import { deburr } from 'es-toolkit/string/deburr';

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const NONSPACING_MARK = /\p{Mn}/gu;

/**
 * Derives the `search_text` column: `text` in lowercase, with no accents and with straight quotes.
 * The result is stored, so a change to this function needs a migration that rewrites the column.
 */
export function buildSearchText(text: string): string {
  return text.toLowerCase().replace(NON_ASCII_RUN, foldNonAsciiText);
}

/** Splits `query` into the terms that a `search_text` must contain. No character is an operator. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(buildSearchText(query).match(/\S+/g))];
}

function foldNonAsciiText(lowercaseText: string): string {
  // NFD separates the marks of every script. deburr replaces the Latin letters that have no decomposition, such as "ø".
  const unaccentedText = deburr(lowercaseText.normalize('NFD').replace(NONSPACING_MARK, ''));
  // The iOS keyboard types curly quotes, and toLowerCase selects the form of sigma by its position in a word.
  return unaccentedText.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/ς/g, 'σ');
}
