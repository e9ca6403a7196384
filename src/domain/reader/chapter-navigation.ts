import { findBook, getBook } from '../books';
import { formatChapterBookName } from '../reference-format';
import type { ChapterLocation } from '../verse-id';

/** Returns null for Genesis 1. */
export function getPreviousChapter({ bookId, chapter }: ChapterLocation): ChapterLocation | null {
  if (chapter > 1) return { bookId, chapter: chapter - 1 };
  const previousBook = findBook(bookId - 1);
  return previousBook ? { bookId: previousBook.id, chapter: previousBook.chapterCount } : null;
}

/** Returns null for Revelation 22. */
export function getNextChapter({ bookId, chapter }: ChapterLocation): ChapterLocation | null {
  if (chapter < getBook(bookId).chapterCount) return { bookId, chapter: chapter + 1 };
  const nextBook = findBook(bookId + 1);
  return nextBook ? { bookId: nextBook.id, chapter: 1 } : null;
}

/** Formats "Luke 24", or "1 Thess 4" when the book's name is longer than `maxNameLength`. */
export function formatShortChapterReference({ bookId, chapter }: ChapterLocation, maxNameLength: number): string {
  const name = formatChapterBookName(bookId);
  const abbreviation = getBook(bookId).abbrev.replace(/^(\d)/, '$1 ');
  return `${name.length <= maxNameLength ? name : abbreviation} ${chapter}`;
}
