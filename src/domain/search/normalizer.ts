import { toWords, toWordsOrdinal } from 'number-to-words';

/** A word of a verse or a query. The index and the query parser both get their words from `splitWords`. */
export interface Word {
  /** Lowercase, with no hyphen and no possessive ending: "bethel" for "Beth-el’s". */
  form: string;
  /** The hyphen-separated parts of `form`. */
  parts: string[];
  isPossessive: boolean;
}

const WORD_PATTERN = /[a-z\d]+(?:['-][a-z\d]+)*/g;
const NUMBER_PATTERN = /\b(\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(st|nd|rd|th)?\b/g;

/** Applied in order. The apostrophe is optional where the letters alone are not another word. */
const CONTRACTIONS: readonly (readonly [RegExp, string])[] = [
  [/\bcan'?t\b/g, 'cannot'],
  [/\bwon't\b/g, 'will not'],
  [/\bshan't\b/g, 'shall not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|could|would|should|must|need)n'?t\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/\blet's\b/g, 'let us'],
  [/\b(he|she|it|that|there|here|what|who|where)'s\b/g, '$1 is'],
  [/\b(you|they)re\b/g, '$1 are'],
  [/\b're\b/g, ' are'],
  [/\b've\b/g, ' have'],
  [/\b'll\b/g, ' will'],
  [/\b(i|you|he|she|we|they|who)'d\b/g, '$1 would'],
];

/** Splits `text` into words, with contractions expanded and numerals spelled out. */
export function splitWords(text: string): Word[] {
  const expandedText = expandContractions(foldCharacters(text)).replace(NUMBER_PATTERN, spellNumber);
  return (expandedText.match(WORD_PATTERN) ?? []).map(parseWord);
}

/** Splits `text` at every character that is not a letter or a digit, as FTS5's `unicode61` tokenizer does. */
export function splitTokens(text: string): string[] {
  return foldCharacters(text).match(/[a-z\d]+/g) ?? [];
}

/** Folds case, accents, ligatures, and the variants of the apostrophe and the hyphen. */
function foldCharacters(text: string): string {
  return text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u00ad]/g, '') // Combining accents and the soft hyphen.
    .replaceAll('\u2010', '-')
    .replaceAll('æ', 'ae')
    .replaceAll('œ', 'oe');
}

function expandContractions(text: string): string {
  return CONTRACTIONS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function spellNumber(_numeral: string, digits: string, ordinalSuffix: string | undefined): string {
  const value = Number(digits.replaceAll(',', ''));
  const spelledNumber = ordinalSuffix ? toWordsOrdinal(value) : toWords(value);
  // The ASV writes 144 as "a hundred and forty and four".
  return spelledNumber.replace(/^one /, '').replaceAll('-', ' ');
}

function parseWord(text: string): Word {
  const isPossessive = text.endsWith("'s");
  const parts = (isPossessive ? text.slice(0, -2) : text).replaceAll("'", '').split('-');
  return { form: parts.join(''), parts, isPossessive };
}
