import { getBook } from '../../src/domain/books';
import { encodeVerseId, getChapterRange, type VerseRange } from '../../src/domain/verse-id';

// References are parsed from the entry's text, because the module's osisRef attributes are wrong for one-chapter books
// ("Jude 1:9" is tagged as verse 1) and for a name before a numbered book ("Son of Micah 1Ch 8:35" as Micah 1).

/** In canonical order. */
const BOOK_ABBREVIATIONS = `
  Ge Ex Le Nu De Jos Jud Ru 1Sa 2Sa 1Ki 2Ki 1Ch 2Ch Ezr Ne Es Job Ps Pr Ec So
  Isa Jer La Eze Da Ho Joe Am Ob Jon Mic Na Hab Zep Hag Zec Mal Mt Mr Lu Joh Ac
  Ro 1Co 2Co Ga Eph Php Col 1Th 2Th 1Ti 2Ti Tit Phm Heb Jas 1Pe 2Pe 1Jo 2Jo 3Jo Jude Re`
  .trim()
  .split(/\s+/);

const BOOK_PATTERN = BOOK_ABBREVIATIONS.join('|');
const FIRST_REFERENCE_PATTERN = new RegExp(`\\b(?:${BOOK_PATTERN}) \\d+\\b`);
const REFERENCE_PATTERN = new RegExp(`(, ?)?(?:(${BOOK_PATTERN}) )?(?:(\\d+):)?(\\d+)(?:-(\\d+))?\\b`, 'g');

/** Splits "Lineage of Ex 6:16-20; Jos 21:4,10" into its label and its ranges. Adjacent ranges are merged. */
export function splitReferences(text: string): { label: string; ranges: VerseRange[] } {
  const referenceOffset = text.search(FIRST_REFERENCE_PATTERN);
  if (referenceOffset === -1) return { label: text, ranges: [] };
  return {
    label: text.slice(0, referenceOffset).trim(),
    ranges: mergeAdjacentRanges(parseReferences(text.slice(referenceOffset))),
  };
}

/** A reference inherits the previous book. A bare number is a verse after a comma, and a chapter otherwise. */
function parseReferences(text: string): VerseRange[] {
  const ranges: VerseRange[] = [];
  let bookId = 1;
  let chapter: number | null = null;
  for (const [, comma, abbreviation, chapterText, first, last = first] of text.matchAll(REFERENCE_PATTERN)) {
    if (abbreviation) bookId = BOOK_ABBREVIATIONS.indexOf(abbreviation) + 1;
    if (chapterText) chapter = Number(chapterText);
    else if (abbreviation || !comma) chapter = getBook(bookId).chapterCount === 1 && last !== '1' ? 1 : null;

    if (chapter === null) {
      for (let wholeChapter = Number(first); wholeChapter <= Number(last); wholeChapter++) {
        ranges.push(getChapterRange({ bookId, chapter: wholeChapter }));
      }
    } else {
      ranges.push({
        startVerseId: encodeVerseId({ bookId, chapter, verse: Number(first) }),
        endVerseId: encodeVerseId({ bookId, chapter, verse: Number(last) }),
      });
    }
  }
  return ranges;
}

function mergeAdjacentRanges(ranges: readonly VerseRange[]): VerseRange[] {
  const mergedRanges: VerseRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange?.endVerseId === range.startVerseId - 1) previousRange.endVerseId = range.endVerseId;
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}
