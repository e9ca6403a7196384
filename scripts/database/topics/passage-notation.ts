import { BOOKS, getBook } from '../../../src/domain/books';
import {
  coversWholeChapters,
  decodeVerseId,
  encodeVerseId,
  getChapterRange,
  type VerseRange,
} from '../../../src/domain/verse-id';

// The data files write a passage as an OSIS book identifier and part of one chapter: "Ps 23", "John 3:16", "Phil 4:6-7".

const PASSAGE_PATTERN = /^(\w+) (\d+)(?::(\d+)(?:-(\d+))?)?$/;
const BOOK_IDS_BY_ABBREVIATION = new Map(BOOKS.map((book) => [book.abbrev, book.id]));

/** Parses passages separated by semicolons. It does not check that their verses exist. */
export function parsePassageList(passageList: string): VerseRange[] {
  if (passageList.trim() === '') return [];
  return passageList.split(';').map((passage) => parsePassage(passage.trim()));
}

export function formatPassageList(ranges: readonly VerseRange[]): string {
  return ranges.map(formatPassage).join('; ');
}

export function formatPassage(range: VerseRange): string {
  const { bookId, chapter, verse } = decodeVerseId(range.startVerseId);
  const chapterReference = `${getBook(bookId).abbrev} ${chapter}`;
  if (coversWholeChapters(range)) return chapterReference;
  if (range.startVerseId === range.endVerseId) return `${chapterReference}:${verse}`;
  return `${chapterReference}:${verse}-${decodeVerseId(range.endVerseId).verse}`;
}

function parsePassage(passage: string): VerseRange {
  const [, abbreviation = '', chapter, startVerse, endVerse = startVerse] = PASSAGE_PATTERN.exec(passage) ?? [];
  const bookId = BOOK_IDS_BY_ABBREVIATION.get(abbreviation);
  if (bookId === undefined) throw new Error(`Expected a passage such as "Phil 4:6-7", received "${passage}"`);
  const location = { bookId, chapter: Number(chapter) };
  if (startVerse === undefined) return getChapterRange(location);
  return {
    startVerseId: encodeVerseId({ ...location, verse: Number(startVerse) }),
    endVerseId: encodeVerseId({ ...location, verse: Number(endVerse) }),
  };
}
