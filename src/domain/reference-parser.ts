// The package's CommonJS build redeclares `module`, so it exports nothing under Metro.
import { bcv_parser as BcvParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as englishLanguage from 'bible-passage-reference-parser/esm/lang/en.js';
import { once } from 'es-toolkit/function/once';

import { BOOKS, getBook, type Book } from './books';
import { formatCount } from './count-format';
import { isOmittedVerse, OMITTED_VERSE_EXPLANATION } from './omitted-verses';
import { formatChapterReference } from './reference-format';
import { encodeVerseId, MAX_VERSE_NUMBER, type VerseRange } from './verse-id';

export type ReferenceProblem =
  | { kind: 'chapterOutOfRange'; bookId: number; chapterCount: number }
  | { kind: 'verseOutOfRange'; bookId: number; chapter: number; verseCount: number }
  | { kind: 'omittedVerse'; verseId: number };

/** Each of `ranges` lies within one book. A range of whole chapters ends at `MAX_VERSE_NUMBER`. */
export type ParsedReference = { kind: 'passage'; ranges: VerseRange[] } | ReferenceProblem;

/** `b` is an OSIS book identifier. An invalid passage can lack the chapter `c` or the verse `v`. */
interface PassageBoundary {
  b: string;
  c?: number;
  v?: number;
}

interface Passage {
  start: PassageBoundary;
  end: PassageBoundary;
}

/** An item of `parsed_entities()`, which the package leaves untyped. `indices` are offsets in the parsed text. */
interface PassageSequence {
  indices: [number, number];
  entities: Passage[];
}

/** The ASV numbers its verses as the KJV does. */
const VERSIFICATION = 'kjv';

/** The library ignores a higher chapter number, where it reports this one as out of range. */
const MAX_PARSED_NUMBER = 199;

/** A reference has a number after its book name, unless it is like "23rd Psalm". */
const REFERENCE_HINT_PATTERN = /[a-z][^a-z\d]*\d|\d(?:st|nd|rd|th) (?:ps|ch)/i;

// Construction is slow without a JIT compiler, so it waits for the first text that can be a reference.
const getParser = once(() =>
  new BcvParser(englishLanguage).set_options({
    versification_system: VERSIFICATION,
    invalid_passage_strategy: 'include',
    invalid_sequence_strategy: 'include',
    captive_end_digits_strategy: 'include',
  }),
);

const getVerseCounts = once(() => getParser().translation_info(VERSIFICATION).chapters);

/**
 * Parses "jn 3 16", "Psalm 23" or "Eph 4:31–32, 5:1". A range that ends past its chapter or book is shortened.
 * Returns null unless the reference covers all of `text`: the library also finds Isaiah 40 in "he is 40".
 */
export function parseReference(text: string): ParsedReference | null {
  const clampedText = text
    .normalize('NFKC')
    .replace(/\d+/g, (digits) => `${Math.min(Number(digits), MAX_PARSED_NUMBER)}`);
  const passages = listPassages(clampedText);
  if (passages.length === 0) return null;

  const problem = passages.map(findRangeProblem).find((candidate) => candidate !== null);
  if (problem) return problem;

  const ranges = passages.flatMap(listPassageRanges);
  const rangesWithText = ranges.filter((range) => !isOnlyOmittedVerse(range));
  const [firstRange] = ranges;
  if (firstRange && rangesWithText.length === 0) return { kind: 'omittedVerse', verseId: firstRange.startVerseId };
  return { kind: 'passage', ranges: rangesWithText };
}

/** Formats the sentence that the reader sees: "John 3 has 36 verses." */
export function formatReferenceProblem(problem: ReferenceProblem): string {
  switch (problem.kind) {
    case 'chapterOutOfRange':
      return `${getBook(problem.bookId).name} has ${formatCount(problem.chapterCount, 'chapter')}.`;
    case 'verseOutOfRange': {
      const book = getBook(problem.bookId);
      const chapterName = book.chapterCount === 1 ? book.name : formatChapterReference(problem);
      return `${chapterName} has ${formatCount(problem.verseCount, 'verse')}.`;
    }
    case 'omittedVerse':
      return OMITTED_VERSE_EXPLANATION;
  }
}

/** Returns each part of `text` that the library reads as a reference, or as a list of them. */
export function listReferenceTexts(text: string): string[] {
  return listSequences(text).map(({ indices: [start, end] }) => text.slice(start, end));
}

function listSequences(text: string): PassageSequence[] {
  return REFERENCE_HINT_PATTERN.test(text) ? getParser().parse(text).parsed_entities() : [];
}

function listPassages(text: string): Passage[] {
  const sequences = listSequences(text);
  const unparsedText = sequences.reduceRight(
    (remainder, { indices: [start, end] }) => remainder.slice(0, start) + remainder.slice(end),
    text,
  );
  return /[a-z\d]/i.test(unparsedText) ? [] : sequences.flatMap((sequence) => sequence.entities);
}

function findRangeProblem({ start }: Passage): ReferenceProblem | null {
  const book = getBookByAbbrev(start.b);
  const { c: chapter = 1, v: verse = 1 } = start;
  if (chapter < 1 || chapter > book.chapterCount) {
    return { kind: 'chapterOutOfRange', bookId: book.id, chapterCount: book.chapterCount };
  }
  const verseCount = getVerseCount(book, chapter);
  if (verse < 1 || verse > verseCount) return { kind: 'verseOutOfRange', bookId: book.id, chapter, verseCount };
  return null;
}

/** Returns one range for each book of the passage. */
function listPassageRanges({ start, end }: Passage): VerseRange[] {
  const startBook = getBookByAbbrev(start.b);
  const endBook = getBookByAbbrev(end.b);
  return BOOKS.slice(startBook.id - 1, endBook.id).map((book) => {
    const { c: startChapter = 1, v: startVerse = 1 } = book === startBook ? start : {};
    const { c: typedEndChapter = book.chapterCount, v: typedEndVerse } = book === endBook ? end : {};
    const endChapter = Math.min(typedEndChapter, book.chapterCount);
    const lastVerse = getVerseCount(book, endChapter);
    const endVerse = Math.min(typedEndVerse ?? lastVerse, lastVerse);
    const hasWholeChapters = startVerse === 1 && endVerse === lastVerse;
    return {
      startVerseId: encodeVerseId({ bookId: book.id, chapter: startChapter, verse: startVerse }),
      endVerseId: encodeVerseId({
        bookId: book.id,
        chapter: endChapter,
        verse: hasWholeChapters ? MAX_VERSE_NUMBER : endVerse,
      }),
    };
  });
}

function isOnlyOmittedVerse({ startVerseId, endVerseId }: VerseRange): boolean {
  return startVerseId === endVerseId && isOmittedVerse(startVerseId);
}

function getBookByAbbrev(abbrev: string): Book {
  const book = BOOKS.find((candidate) => candidate.abbrev === abbrev);
  if (!book) throw new RangeError(`abbrev must be the OSIS identifier of a bundled book, received "${abbrev}"`);
  return book;
}

function getVerseCount(book: Book, chapter: number): number {
  return getVerseCounts()[book.abbrev]?.[chapter - 1] ?? 0;
}
