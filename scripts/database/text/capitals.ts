import { countBy } from 'es-toolkit';

/**
 * Why a word inside a verse is capitalized:
 * - `line`: only the start of a poetry line explains it.
 * - `clause`: it starts a sentence or a quotation, or is a name after a colon or semicolon. It often starts a line too.
 * - `name`: it is a name, "I" or "O" after a comma. It sometimes starts a line too.
 */
export type CapitalKind = 'line' | 'clause' | 'name';

export interface Capital {
  offset: number;
  kind: CapitalKind;
}

/** A word is a name or title, such as "King", when prose capitalizes it in mid-clause at least this often. */
const MIN_TITLE_RATIO = 0.01;

/** A shorter clause, such as "Or," or "And thou,", never forms a line by itself. */
const MIN_CLAUSE_LENGTH = 10;

const CAPITALIZED_WORD_PATTERN = /(?<=[ —])\(?([A-Z][A-Za-z-]*)/g;
const MID_CLAUSE_CAPITAL_PATTERN = /(?<=[a-z] )[A-Z][a-z-]*/g;
const LOWERCASE_WORD_PATTERN = /(?<= )[a-z][a-z-]*/g;

/** Matches text that ends in a clause with a verb of speech. The ASV has no quotation marks, only a capital. */
const SPEECH_INTRODUCTION_PATTERN =
  /\b(?:say|sayest|saith|saying|said|saidst|spake|answered|cry|crieth|cried|written)\b[^.;:?!]*[,:]$/i;

/** A poetry line never ends with one of these words, so a capital after it is a title: "my Rock". */
const INCOMPLETE_PHRASE_PATTERN = /\b(?:the|a|an|my|thy|his|her|our|your|their|o|of|and|called)$/i;

/** These words continue a sentence far more often than they open a quotation. */
const CONJUNCTIONS = new Set(['And', 'Nor', 'Or']);

/** The ASV uses this word as a name in poetry only, so the prose counts miss it. */
const POETIC_NAME = 'destruction';

/** Returns, in lowercase, the words that `proseTexts` do not use as a name or title. */
export function collectCommonWords(allTexts: readonly string[], proseTexts: readonly string[]): Set<string> {
  const lowercaseCounts = countMatches(allTexts, LOWERCASE_WORD_PATTERN);
  const titleCounts = countMatches(proseTexts, MID_CLAUSE_CAPITAL_PATTERN);
  const commonWords = new Set<string>();
  for (const [word, lowercaseCount] of Object.entries(lowercaseCounts)) {
    if ((titleCounts[word] ?? 0) < lowercaseCount * MIN_TITLE_RATIO) commonWords.add(word);
  }
  commonWords.delete(POETIC_NAME);
  return commonWords;
}

/** Lists the capitalized words of `text`, after the first word, at which a poetry line can start. */
export function listCapitals(text: string, commonWords: ReadonlySet<string>): Capital[] {
  const capitals: Capital[] = [];
  let clauseOffset = 0;
  for (const match of text.matchAll(CAPITALIZED_WORD_PATTERN)) {
    const [, word = ''] = match;
    const kind = classifyCapital(word, text.slice(clauseOffset, match.index).trimEnd(), commonWords);
    if (kind === null) continue;
    capitals.push({ offset: match.index, kind });
    if (kind !== 'name') clauseOffset = match.index;
  }
  return capitals;
}

function classifyCapital(word: string, precedingText: string, commonWords: ReadonlySet<string>): CapitalKind | null {
  if (word === 'Selah') return null;
  if (/(?:[.?!][)—]?|Selah)$/.test(precedingText)) return 'clause';
  if (CONJUNCTIONS.has(word)) return 'line';
  if (precedingText.length < MIN_CLAUSE_LENGTH) return null;
  if (SPEECH_INTRODUCTION_PATTERN.test(precedingText)) return 'clause';
  if (commonWords.has(word.toLowerCase())) return INCOMPLETE_PHRASE_PATTERN.test(precedingText) ? null : 'line';
  if (/[;:]\)?$/.test(precedingText)) return 'clause';
  return precedingText.endsWith(',') ? 'name' : null;
}

function countMatches(texts: readonly string[], pattern: RegExp): Record<string, number> {
  const words = texts.flatMap((text) => text.match(pattern) ?? []);
  return countBy(words, (word) => word.toLowerCase());
}
