import { findBook, getBook } from '../books';
import { formatChapterReference } from '../reference-format';
import type { ChapterLocation } from '../verse-id';

const MAX_UNABBREVIATED_NAME_LENGTH = 7;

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

/** Formats "Luke 24", or "1 Thess 4" for a long book name. */
export function formatShortChapterReference(location: ChapterLocation): string {
  const { name, abbrev } = getBook(location.bookId);
  if (name.length <= MAX_UNABBREVIATED_NAME_LENGTH) return formatChapterReference(location);
  return `${abbrev.replace(/^(\d)/, '$1 ')} ${location.chapter}`;
}
