import { upperFirst } from 'es-toolkit/string';

/** Maps a lowercase word, without hyphens, to true when it is a proper noun. An unknown word has no entry. */
export type ProperNounIndex = ReadonlyMap<string, boolean>;

const MID_SENTENCE_WORD_PATTERN = /(?<=[a-z] )[A-Za-z][a-z]*(?:-[a-z]+)*\b/g;
const UPPERCASE_WORD_PATTERN = /\b([A-Z]{2,}(?:-[A-Z]+)*|(?<=[A-Z,] |\()A(?= [A-Z]{2}))(’S)?\b/g;
const ROMAN_NUMERAL_PATTERN = /^I+$/;

/** Names that the corpus lacks, or whose words it writes in lowercase. */
const FIXED_CASE_NAMES = [
  'Ancient of Days',
  'Archaelaus',
  'Dead Sea',
  'Eleazer',
  'Fair Havens',
  'Great Sea',
  'Holy Ghost',
  'Holy Spirit',
  'Holy Trinity',
  'I Am That I Am',
  'Lord’s Day',
  'Lord’s Prayer',
  'Lord’s Supper',
  'Lysius',
  'Magna Charta',
  'Malta',
  'Mars’ Hill',
  'Mediterranean Sea',
  'Mount of',
  'New Testament',
  'Old Testament',
  'Prince of Peace',
  'Quirinius',
  'Red Sea',
  'Roman Empire',
  'Samothrace',
  'Shahar',
  'Shebnah',
  'Son of God',
  'Susa',
  'Ten Commandments',
  'Three Taverns',
  'Zaccheus',
];
const FIXED_CASE_NAME_PATTERN = new RegExp(`\\b(${FIXED_CASE_NAMES.join('|')})\\b`, 'gi');

/** A word is a proper noun when `corpus` capitalizes it in mid-sentence more often than not. */
export function buildProperNounIndex(corpus: readonly string[]): ProperNounIndex {
  const capitalizationMargins = new Map<string, number>();
  for (const word of corpus.flatMap((text) => text.match(MID_SENTENCE_WORD_PATTERN) ?? [])) {
    const margin = capitalizationMargins.get(normalizeWord(word)) ?? 0;
    capitalizationMargins.set(normalizeWord(word), word === word.toLowerCase() ? margin - 1 : margin + 1);
  }
  return new Map([...capitalizationMargins].map(([word, margin]) => [word, margin > 0]));
}

/** Converts "LOVE OF MAN FOR GOD" to "Love of man for God", and "Also called SENIR" to "Also called Senir". */
export function convertToSentenceCase(text: string, properNouns: ProperNounIndex): string {
  return convertToMidSentenceCase(text, properNouns).replace(/^[(“]?[a-z]/, (prefix) => prefix.toUpperCase());
}

/** Lowercases each all-capitals word, except the first letter of a proper noun. */
export function convertToMidSentenceCase(text: string, properNouns: ProperNounIndex): string {
  // Inside mixed-case text, Nave uses capitals for names, so an unknown word there is a proper noun.
  const isMixedCase = /[a-z]/.test(text);
  return text
    .replace(UPPERCASE_WORD_PATTERN, (match, word: string) => {
      if (ROMAN_NUMERAL_PATTERN.test(word)) return match;
      const isProperNoun = properNouns.get(normalizeWord(word)) ?? isMixedCase;
      return isProperNoun ? upperFirst(match.toLowerCase()) : match.toLowerCase();
    })
    .replace(FIXED_CASE_NAME_PATTERN, getFixedCaseName);
}

function getFixedCaseName(match: string): string {
  return FIXED_CASE_NAMES.find((name) => name.toLowerCase() === match.toLowerCase()) ?? match;
}

function normalizeWord(word: string): string {
  return word.toLowerCase().replaceAll('-', '');
}
