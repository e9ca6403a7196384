import { once } from 'es-toolkit/function/once';
import { range } from 'es-toolkit/math/range';
import { toWords } from 'number-to-words';

import { BOOKS } from '../books';
import { listReferenceTexts, parseReference, type ParsedReference } from '../reference-parser';
import type { VerseRange } from '../verse-id';
import { splitTokens } from './normalizer';
import { findNamedPassage } from './passage-names';

/** A reference among other words, as in a pasted verse or "love Romans 8". */
export interface Citation {
  range: VerseRange;
  /** The query without the reference. */
  otherText: string;
}

/** Book names that are rarely meant as a word or a person, unlike "Numbers" and "John". */
const DISTINCT_BOOK_NAME =
  'genesis|exodus|leviticus|deuteronomy|psalms|proverbs|ecclesiastes|song of (?:solomon|songs)|lamentations|romans|' +
  'galatians|ephesians|philippians|colossians|hebrews|revelations?|corinthians|thessalonians|(?:3|3rd|third) ?john|' +
  '(?:1|1st|first|2|2nd|second) ?(?:samuel|kings|chronicles|corinthians|thessalonians|timothy|peter|john)';

const BOOK_ONLY_PATTERN = new RegExp(`^(?:${DISTINCT_BOOK_NAME})$`, 'i');

/** "John 3:16" and "Romans 8" are references wherever they stand. "is 40" and "Job 7" may be ordinary words. */
const CITATION_PATTERN = new RegExp(`\\d:\\d|(?:psalm|${DISTINCT_BOOK_NAME}) ?\\d`, 'i');

const LEADING_WORDS_PATTERN = /^(?:the )?(?:book of )?/i;
const URL_PATTERN = /https?:\/\/\S+/gi;

/** Matches "Rom 8;28", "Rom 8,28" and "Rom 828". */
const MISSING_COLON_PATTERN = /(\d)(?:[;,] ?(\d+)|(\d\d))$/;

const BOOK_NAME_WORDS = new Set(['psalm', ...BOOKS.map(({ name }) => name.toLowerCase().replace(/.* /, ''))]);

/** Maps "twenty three" to 23, with the longer names first. */
const getNumbersByName = once(
  () => new Map(range(99, 0, -1).map((value) => [toWords(value).replace('-', ' '), value])),
);

const getNumberNamePattern = once(() => new RegExp(`\\b(?:${[...getNumbersByName().keys()].join('|')})\\b`, 'g'));

/** Returns the passages that a query names in any way: by reference, by name, or in a citation. */
export function findQueryReference(query: string): ParsedReference | null {
  const reference = parseTypedReference(query) ?? findNamedPassage(query);
  if (reference) return reference;
  const citation = findCitation(query);
  return citation && { kind: 'passage', ranges: [citation.range] };
}

/** Like `parseReference`, and also reads a book name alone, dictated numbers, and a mistyped or missing colon. */
export function parseTypedReference(query: string): ParsedReference | null {
  const text = query.trim().replace(LEADING_WORDS_PATTERN, '');
  // The verse range selects the first chapter also in a book with one chapter, where "1" alone is a verse.
  if (BOOK_ONLY_PATTERN.test(text)) return parseReference(`${text} 1:1-999`);

  const reference = parseReference(convertNumberWords(text));
  const isColonLikely = reference?.kind === 'chapterOutOfRange' || /^[^:]*\d;\d+$/.test(text);
  const repairedReference = isColonLikely ? parseReference(text.replace(MISSING_COLON_PATTERN, '$1:$2$3')) : null;
  return repairedReference?.kind === 'passage' ? repairedReference : reference;
}

/** Returns the first citation in `query` of a passage that exists. */
export function findCitation(query: string): Citation | null {
  const text = query.replace(URL_PATTERN, '');
  if (!CITATION_PATTERN.test(text)) return null;
  for (const referenceText of listReferenceTexts(text)) {
    const reference = CITATION_PATTERN.test(referenceText) ? parseReference(referenceText) : null;
    // Only the first range counts: the library reads the verse number in "Psalm 23:1-2 1 Jehovah is" as another.
    const firstRange = reference?.kind === 'passage' ? reference.ranges[0] : undefined;
    if (firstRange) return { range: firstRange, otherText: text.replace(referenceText, ' ') };
  }
  return null;
}

/** Converts "John three sixteen" to "john 3 16". Text with no book name in its first three words is left as it is. */
function convertNumberWords(text: string): string {
  const hasBookName = splitTokens(text)
    .slice(0, 3)
    .some((token) => BOOK_NAME_WORDS.has(token));
  if (!hasBookName) return text;

  return text
    .toLowerCase()
    .replace(/(?<=ty)-/g, ' ')
    .replace(getNumberNamePattern(), (name) => `${getNumbersByName().get(name)}`)
    .replace(/1 hundred(?:(?: and)? (\d+))?/, (_text, remainder = '0') => `${100 + Number(remainder)}`);
}
