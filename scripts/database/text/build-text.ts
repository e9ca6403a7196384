import type { Database } from 'better-sqlite3';

import { BOOKS, getBook } from '../../../src/domain/books';
import { decodeVerseId } from '../../../src/domain/verse-id';
import { readSourceVerses } from './asv-source';

export function buildText(connection: Database): void {
  connection.exec(`
    CREATE TABLE books (id INTEGER PRIMARY KEY, name TEXT NOT NULL, abbrev TEXT NOT NULL, testament TEXT NOT NULL, chapter_count INTEGER NOT NULL);
    CREATE TABLE verses (id INTEGER PRIMARY KEY, book_id INTEGER NOT NULL, chapter INTEGER NOT NULL, verse INTEGER NOT NULL, text TEXT NOT NULL, testament TEXT NOT NULL,
      italic_ranges TEXT, poetry_line_offsets TEXT, starts_paragraph INTEGER NOT NULL DEFAULT 0, heading TEXT);
    CREATE TABLE psalm_titles (chapter INTEGER PRIMARY KEY, text TEXT NOT NULL);`);
  const insertBook = connection.prepare('INSERT INTO books VALUES (@id, @name, @abbrev, @testament, @chapterCount)');
  const insertVerse = connection.prepare(
    'INSERT INTO verses (id, book_id, chapter, verse, text, testament) VALUES (?, ?, ?, ?, ?, ?)',
  );
  connection.transaction(() => {
    for (const book of BOOKS) insertBook.run(book);
    for (const { id, markup } of readSourceVerses()) {
      const { bookId, chapter, verse } = decodeVerseId(id);
      const text = markup
        .replace(/ Psalm \d+ .*$/, '')
        .replace(/^[A-Z]+\. /, '')
        .replace(/`(.*?)'(?![a-z])/g, '$1')
        .replace(/ ?-- ?/g, '—')
        .replaceAll("'", '’');
      insertVerse.run(id, bookId, chapter, verse, text, getBook(bookId).testament);
    }
  })();
}
