import { once } from 'es-toolkit/function/once';
import { range } from 'es-toolkit/math/range';
import { rangeRight } from 'es-toolkit/math/rangeRight';
import { toWords } from 'number-to-words';

import { BOOKS } from '../books';
import { listReferenceTexts, parseReference, type ParsedReference } from '../reference-parser';
import type { VerseRange } from '../verse-id';
import { splitTokens } from './normalizer';
import { findNamedPassage } from './passage-names';
import { parseQuery } from './query-parser';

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
const LEADING_BOOK_PATTERN = new RegExp(`^(?:${DISTINCT_BOOK_NAME}) `, 'i');

/** "John 3:16" and "Romans 8" are references wherever they stand. "is 40" and "Job 7" may be ordinary words. */
const CITATION_PATTERN = new RegExp(`\\d:\\d|(?:psalm|${DISTINCT_BOOK_NAME}) ?\\d`, 'i');

const LEADING_WORDS_PATTERN = /^(?:the )?(?:book of )?/i;
const URL_PATTERN = /https?:\/\/\S+/gi;

/** Matches the separator of "Rom 8;28" and "Rom 8,28". */
const MISTYPED_COLON_PATTERN = /(?<=\d)[;,] ?(?=\d+$)/;

/** Matches the number of "Rom 828". */
const JOINED_NUMBERS_PATTERN = /\d{3,}$/;

/** Matches the position of the unspoken "hundred" in "Psalm one nineteen" and "Psalm one oh three". */
const UNSPOKEN_HUNDRED_PATTERN = /(?<=psalms? one) (?:oh |(?=ten|eleven|twelve|\w+teen|twenty|thirty|forty|fifty))/;

const BOOK_NAME_WORDS = new Set(['psalm', ...BOOKS.map(({ name }) => name.toLowerCase().replace(/.* /, ''))]);

/** Maps "twenty three" to 23, with the longer names first. */
const getNumbersByName = once(
  () => new Map(range(99, 0, -1).map((value) => [toWords(value).replace('-', ' '), value])),
);

const getNumberNamePattern = once(() => new RegExp(`\\b(?:${[...getNumbersByName().keys()].join('|')})\\b`, 'g'));

/** Returns the passages that a query names in any way: by reference, by name, or in a citation. */
export function findQueryReference(query: string): ParsedReference | null {
  const reference = parseTypedReference(query) ?? findPassageByName(query);
  if (reference) return reference;
  const citation = findCitation(query);
  return citation && { kind: 'passage', ranges: [citation.range] };
}

/** Like `parseReference`, and also reads a book name alone, dictated numbers, and a mistyped or missing colon. */
export function parseTypedReference(query: string): ParsedReference | null {
  const text = query.trim().replace(LEADING_WORDS_PATTERN, '');
  // The verse range selects the first chapter also in a book with one chapter, where "1" alone is a verse.
  if (BOOK_ONLY_PATTERN.test(text)) return parseReference(`${text} 1:1-999`);

  const reference = parseReference(text);
  const isColonLikely = reference?.kind === 'chapterOutOfRange' || /^[^:]*\d;\d+$/.test(text);
  const alternativeTexts = isColonLikely ? listColonRepairs(text, reference) : listDictatedTexts(text);
  const ranges = alternativeTexts
    .map((alternativeText) => parseReference(alternativeText))
    .flatMap((alternative) => (alternative?.kind === 'passage' ? alternative.ranges : []));
  return ranges.length > 0 ? { kind: 'passage', ranges } : reference;
}

/** Returns each way to restore the colon of `text`: "John 146" is John 1:46 or John 14:6. */
function listColonRepairs(text: string, reference: ParsedReference | null): string[] {
  if (MISTYPED_COLON_PATTERN.test(text)) return [text.replace(MISTYPED_COLON_PATTERN, ':')];

  const digits = JOINED_NUMBERS_PATTERN.exec(text)?.[0] ?? '';
  // "Psalm 151" asks for the chapter after the last.
  if (reference?.kind === 'chapterOutOfRange' && Number(digits) === reference.chapterCount + 1) return [];
  return rangeRight(1, digits.length)
    .filter((verseLength) => digits.at(-verseLength) !== '0')
    .map((verseLength) => `${text.slice(0, -verseLength)}:${text.slice(-verseLength)}`);
}

/** Finds a named passage, also after its book: the 10 of "Exodus 10 commandments" is not a chapter. */
function findPassageByName(query: string): ParsedReference | null {
  if (parseQuery(query).some(({ operator }) => operator === 'not')) return null;
  return findNamedPassage(query) ?? findNamedPassage(query.replace(LEADING_BOOK_PATTERN, ''));
}

/** Returns the first citation in `query` of a passage that exists. */
export function findCitation(query: string): Citation | null {
  const text = query.replace(URL_PATTERN, '');
  if (!CITATION_PATTERN.test(text) || findPassageByName(query)) return null;
  for (const referenceText of listReferenceTexts(text)) {
    const reference = CITATION_PATTERN.test(referenceText) ? parseReference(referenceText) : null;
    // Only the first range counts: the library reads the verse number in "Psalm 23:1-2 1 Jehovah is" as another.
    const firstRange = reference?.kind === 'passage' ? reference.ranges[0] : undefined;
    if (firstRange) return { range: firstRange, otherText: text.replace(referenceText, ' ') };
  }
  return null;
}

/** Returns "john 3 16" for "John three sixteen", and nothing without a number word and a book name near the start. */
function listDictatedTexts(text: string): string[] {
  const hasBookName = splitTokens(text)
    .slice(0, 3)
    .some((token) => BOOK_NAME_WORDS.has(token));
  if (!hasBookName) return [];

  const lowercaseText = text.toLowerCase();
  const convertedText = lowercaseText
    .replace(/(?<=ty)-/g, ' ')
    .replace(UNSPOKEN_HUNDRED_PATTERN, ' hundred ')
    .replace(getNumberNamePattern(), (name) => `${getNumbersByName().get(name)}`)
    .replace(/1 hundred(?:(?: and)? (\d+))?/, (_text, remainder = '0') => `${100 + Number(remainder)}`);
  return convertedText === lowercaseText ? [] : [convertedText];
}
