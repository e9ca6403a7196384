import { getBook, PSALMS_BOOK_ID } from './books';
import { coversWholeChapters, decodeVerseId, mergeVerseIds, type ChapterLocation, type VerseRange } from './verse-id';

/** Returns the book name that precedes one chapter number: "Psalm" for the book "Psalms". */
export function formatChapterBookName(bookId: number): string {
  return bookId === PSALMS_BOOK_ID ? 'Psalm' : getBook(bookId).name;
}

/** Formats "John 3". */
export function formatChapterReference({ bookId, chapter }: ChapterLocation): string {
  return `${formatChapterBookName(bookId)} ${chapter}`;
}

/** Formats "John 3:16". */
export function formatVerseReference(verseId: number): string {
  const location = decodeVerseId(verseId);
  return `${formatChapterReference(location)}:${location.verse}`;
}

/** Formats a range within one book: "John 3:16", "John 3:16–18", "John 3:16–4:2", "John 3" or "John 3–4". */
export function formatRangeReference(range: VerseRange): string {
  const start = decodeVerseId(range.startVerseId);
  const end = decodeVerseId(range.endVerseId);
  const isSingleChapter = start.chapter === end.chapter;
  if (coversWholeChapters(range)) {
    return isSingleChapter
      ? formatChapterReference(start)
      : `${getBook(start.bookId).name} ${start.chapter}–${end.chapter}`;
  }
  const startReference = formatVerseReference(range.startVerseId);
  if (range.startVerseId === range.endVerseId) return startReference;
  return isSingleChapter ? `${startReference}–${end.verse}` : `${startReference}–${end.chapter}:${end.verse}`;
}

/** Formats `verseIds` from one chapter: "John 3:16–17, 19". */
export function formatSelectionReference(verseIds: readonly number[]): string {
  return mergeVerseIds(verseIds)
    .map((range, index) => (index === 0 ? formatRangeReference(range) : formatVerseNumbers(range)))
    .join(', ');
}

function formatVerseNumbers({ startVerseId, endVerseId }: VerseRange): string {
  const startVerse = decodeVerseId(startVerseId).verse;
  const endVerse = decodeVerseId(endVerseId).verse;
  return startVerse === endVerse ? `${startVerse}` : `${startVerse}–${endVerse}`;
}
