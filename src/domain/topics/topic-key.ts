import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { deburr } from 'es-toolkit/string/deburr';

/** Shorter names, such as "No" and "So", would show a topic card while a longer word is being typed. */
const MIN_QUERY_KEY_LENGTH = 3;
const MAX_QUERY_WORD_COUNT = 14;

/** Words that can precede a topic name: "what does the Bible say about", "how to deal with", "I feel". */
const LEADING_STOP_WORDS = new Set(
  splitWords(`
    a about allow am an are be being best bible biblical can concerning control controlling cope coping deal dealing
    did do does facing feel feeling find finding for get getting god going handle handling have having help how i im
    in is jesus me more my need of on over overcome overcoming passage passages prayer prayers psalm psalms quotes
    regarding said say says scripture scriptures should show so some someone stop struggling teach teaches the
    through to topic verse verses very was we what whats when who why with you your youre`),
);

/** Words that can follow a topic name: "Bible verses", "in the Bible", "yourself". */
const TRAILING_STOP_WORDS = new Set(
  splitWords(`
    according bible from in issues myself others passage passages problems quotes scripture scriptures someone the to
    verse verses yourself`),
);

/** In "sadness and depression" or "hope for the future", the words before one of these can name the topic. */
const CONNECTIVES = new Set(['about', 'after', 'and', 'during', 'for', 'in', 'or', 'over', 'through']);
const MAX_WORD_COUNT_AFTER_CONNECTIVE = 2;

/** Reduces a name to lowercase letters and digits, so "Self-control" and "self control" have the same key. */
export function getTopicKey(name: string): string {
  return splitWords(name).join('');
}

/** Formats "gods-love" from "God’s love". */
export function getTopicSlug(title: string): string {
  return splitWords(title).join('-');
}

/** Returns `key`, then its possible singular or plural forms. */
export function listKeyInflections(key: string): string[] {
  if (key.endsWith('ies')) return [key, `${key.slice(0, -3)}y`, key.slice(0, -1)];
  if (/(s|x|ch|sh)es$/.test(key)) return [key, key.slice(0, -1), key.slice(0, -2)];
  if (key.endsWith('ss')) return [key];
  if (key.endsWith('s')) return [key, key.slice(0, -1)];
  if (/[^aeiou]y$/.test(key)) return [key, `${key.slice(0, -1)}ies`];
  return [key, `${key}s`];
}

/** Returns the keys of the topics that `query` can name, best candidate first. */
export function listQueryKeys(query: string): string[] {
  const words = splitWords(query);
  const hasExcludedTerm = /(^|\s)-\w/.test(query);
  if (hasExcludedTerm || words.length > MAX_QUERY_WORD_COUNT) return [];

  const keys = listStrippedKeys(words);
  const connectiveIndex = words.findLastIndex((word) => CONNECTIVES.has(word));
  const firstPhrase = words.slice(0, Math.max(connectiveIndex, 0));
  const hasSubject = firstPhrase.some((word) => !LEADING_STOP_WORDS.has(word));
  if (hasSubject && words.length - connectiveIndex - 1 <= MAX_WORD_COUNT_AFTER_CONNECTIVE) {
    keys.push(...listStrippedKeys(firstPhrase));
  }
  return keys.filter((key) => key.length >= MIN_QUERY_KEY_LENGTH).flatMap(listKeyInflections);
}

/** Returns the key of `words`, then its keys with more and more stop words removed from either end. */
function listStrippedKeys(words: readonly string[]): string[] {
  const leadingCount = takeWhile(words, (word) => LEADING_STOP_WORDS.has(word)).length;
  const trailingCount = takeRightWhile(words, (word) => TRAILING_STOP_WORDS.has(word)).length;
  const keys: string[] = [];
  for (let start = 0; start <= leadingCount; start++) {
    for (let end = words.length; end >= words.length - trailingCount; end--) {
      keys.push(words.slice(start, end).join(''));
    }
  }
  return keys;
}

function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/['‘’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}
