import type BetterSqlite3 from 'better-sqlite3';

import { readCleanText, type CleanText } from './clean-text';
import { computeParagraphStarts } from './paragraph-layout';
import { readKjvParagraphVerseIds, readWebParagraphVerseIds } from './paragraph-sources';
import { computePoetryLayout } from './poetry-layout';
import { BOOKS, getBook } from '../../../src/domain/books';
import { decodeVerseId } from '../../../src/domain/verse-id';
import { serializeOffsets, serializeTextRanges } from '../../../src/domain/verse-layout';

const SCHEMA = `
  CREATE TABLE books (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    abbrev TEXT NOT NULL,
    testament TEXT NOT NULL,
    chapter_count INTEGER NOT NULL
  );
  CREATE TABLE verses (
    id INTEGER PRIMARY KEY,
    book_id INTEGER NOT NULL REFERENCES books (id),
    chapter INTEGER NOT NULL,
    verse INTEGER NOT NULL,
    text TEXT NOT NULL,
    testament TEXT NOT NULL,
    italic_ranges TEXT,
    poetry_line_offsets TEXT,
    starts_paragraph INTEGER NOT NULL,
    heading TEXT
  );
  CREATE TABLE psalm_titles (
    chapter INTEGER PRIMARY KEY,
    text TEXT NOT NULL
  );`;

/** Creates and fills `books`, `verses` and `psalm_titles`. */
export function buildText(connection: BetterSqlite3.Database): void {
  const cleanText = readCleanText();
  connection.transaction(() => {
    connection.exec(SCHEMA);
    insertBooks(connection);
    insertVerses(connection, cleanText);
    insertPsalmTitles(connection, cleanText);
  })();
}

function insertBooks(connection: BetterSqlite3.Database): void {
  const statement = connection.prepare(
    `INSERT INTO books (id, name, abbrev, testament, chapter_count)
     VALUES (@id, @name, @abbrev, @testament, @chapterCount)`,
  );
  for (const book of BOOKS) statement.run(book);
}

function insertVerses(connection: BetterSqlite3.Database, { verses, headings }: CleanText): void {
  const lineOffsetsByVerseId = computePoetryLayout(verses);
  const paragraphStartIds = computeParagraphStarts(verses, {
    kjvVerseIds: readKjvParagraphVerseIds(),
    webVerseIds: readWebParagraphVerseIds(),
    headingVerseIds: new Set(headings.keys()),
  });
  const statement = connection.prepare(
    `INSERT INTO verses
       (id, book_id, chapter, verse, text, testament, italic_ranges, poetry_line_offsets, starts_paragraph, heading)
     VALUES
       (@id, @bookId, @chapter, @verse, @text, @testament, @italicRanges, @lineOffsets, @startsParagraph, @heading)`,
  );
  for (const { id, text, italicRanges } of verses) {
    const location = decodeVerseId(id);
    statement.run({
      id,
      ...location,
      text,
      testament: getBook(location.bookId).testament,
      italicRanges: serializeTextRanges(italicRanges),
      lineOffsets: serializeOffsets(lineOffsetsByVerseId.get(id) ?? []),
      startsParagraph: Number(paragraphStartIds.has(id)),
      heading: headings.get(id) ?? null,
    });
  }
}

function insertPsalmTitles(connection: BetterSqlite3.Database, { psalmTitles }: CleanText): void {
  const statement = connection.prepare('INSERT INTO psalm_titles (chapter, text) VALUES (@chapter, @text)');
  for (const psalmTitle of psalmTitles) statement.run(psalmTitle);
}
