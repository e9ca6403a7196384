import { PSALMS_BOOK_ID } from '../../domain/books';
import { OMITTED_VERSE_IDS } from '../../domain/omitted-verses';
import { BUNDLED_TRANSLATION_ID, type Chapter, type ChapterVerse, type Verse } from '../../domain/verse';
import {
  containsVerse,
  decodeVerseId,
  getChapterRange,
  type ChapterLocation,
  type VerseRange,
} from '../../domain/verse-id';
import { parseOffsets, parseTextRanges } from '../../domain/verse-layout';
import type { SqlExecutor } from '../../services/database';

const VERSE_COLUMNS = 'verses.id AS id, verses.text AS text, verses.italic_ranges AS italicRanges';

const CHAPTER_VERSE_COLUMNS = `${VERSE_COLUMNS}, verse AS verseNumber, poetry_line_offsets AS poetryLineOffsets,
  starts_paragraph AS startsParagraph, heading`;

interface VerseRow {
  id: number;
  text: string;
  italicRanges: string | null;
}

interface ChapterVerseRow extends VerseRow {
  verseNumber: number;
  poetryLineOffsets: string | null;
  startsParagraph: 0 | 1;
  heading: string | null;
}

/** Returns the bundled chapter, with an empty entry for each omitted verse. Rejects when the chapter does not exist. */
export async function getChapter(executor: SqlExecutor, { bookId, chapter }: ChapterLocation): Promise<Chapter> {
  const range = getChapterRange({ bookId, chapter });
  const [presentVerses = []] = await listChapterVersesInRanges(executor, [range]);
  if (presentVerses.length === 0) throw createMissingChapterError({ bookId, chapter });

  const omittedVerses = OMITTED_VERSE_IDS.filter((verseId) => containsVerse(range, verseId)).map(createOmittedVerse);
  const verses = [...presentVerses, ...omittedVerses].sort((left, right) => left.id - right.id);
  const psalmTitle = bookId === PSALMS_BOOK_ID ? await getPsalmTitle(executor, chapter) : null;
  return { translationId: BUNDLED_TRANSLATION_ID, bookId, chapter, psalmTitle, verses };
}

/** Returns the verses in the order of `verseIds`. An id with no verse, such as an omitted one, is skipped. */
export async function listVerses(executor: SqlExecutor, verseIds: readonly number[]): Promise<Verse[]> {
  const rows = await executor.selectRows<VerseRow>(
    `SELECT ${VERSE_COLUMNS}
     FROM json_each(?) AS requested CROSS JOIN verses ON verses.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(verseIds)],
  );
  return rows.map(parseVerseRow);
}

/** Returns one list for each of `ranges`, in canonical order. The list is empty when its range holds no verse. */
export async function listVersesInRanges(executor: SqlExecutor, ranges: readonly VerseRange[]): Promise<Verse[][]> {
  const rowLists = await selectRowsInRanges<VerseRow>(executor, VERSE_COLUMNS, ranges);
  return rowLists.map((rows) => rows.map(parseVerseRow));
}

/** Like `listVersesInRanges`, with the layout of each verse. */
export async function listChapterVersesInRanges(
  executor: SqlExecutor,
  ranges: readonly VerseRange[],
): Promise<ChapterVerse[][]> {
  const rowLists = await selectRowsInRanges<ChapterVerseRow>(executor, CHAPTER_VERSE_COLUMNS, ranges);
  return rowLists.map((rows) => rows.map(parseChapterVerseRow));
}

async function selectRowsInRanges<Row>(
  executor: SqlExecutor,
  columns: string,
  ranges: readonly VerseRange[],
): Promise<Row[][]> {
  // CROSS JOIN fixes the join order, so each range is one primary key scan.
  const rows = await executor.selectRows<Row & { rangeIndex: number }>(
    `SELECT requested.key AS rangeIndex, ${columns}
     FROM json_each(?) AS requested
     CROSS JOIN verses ON verses.id BETWEEN requested.value ->> 'startVerseId' AND requested.value ->> 'endVerseId'
     ORDER BY verses.id`,
    [JSON.stringify(ranges.map(({ startVerseId, endVerseId }) => ({ startVerseId, endVerseId })))],
  );
  const rowLists = ranges.map((): Row[] => []);
  for (const row of rows) rowLists[row.rangeIndex]?.push(row);
  return rowLists;
}

async function getPsalmTitle(executor: SqlExecutor, chapter: number): Promise<string | null> {
  const [row] = await executor.selectRows<{ text: string }>('SELECT text FROM psalm_titles WHERE chapter = ?', [
    chapter,
  ]);
  return row?.text ?? null;
}

function parseVerseRow({ id, text, italicRanges }: VerseRow): Verse {
  return { id, text, italicRanges: parseTextRanges(italicRanges) };
}

function parseChapterVerseRow(row: ChapterVerseRow): ChapterVerse {
  return {
    ...parseVerseRow(row),
    verseNumber: row.verseNumber,
    poetryLineOffsets: parseOffsets(row.poetryLineOffsets),
    startsParagraph: row.startsParagraph === 1,
    heading: row.heading,
    isOmitted: false,
  };
}

function createOmittedVerse(verseId: number): ChapterVerse {
  return {
    id: verseId,
    text: '',
    italicRanges: [],
    verseNumber: decodeVerseId(verseId).verse,
    poetryLineOffsets: [],
    startsParagraph: false,
    heading: null,
    isOmitted: true,
  };
}

function createMissingChapterError({ bookId, chapter }: ChapterLocation): RangeError {
  return new RangeError(`No verses exist for bookId ${bookId} and chapter ${chapter}`);
}
