import { PSALMS_BOOK_ID } from '../../../src/domain/books';
import { containsVerse, decodeVerseId, encodeVerseId, getChapterRange } from '../../../src/domain/verse-id';

/** During the build, a Psalm title is verse 0 of its psalm, so corrections address it like any verse. */
export const PSALM_TITLE_VERSE_NUMBER = 0;

/** Matches " Psalm 23 A Psalm of David." at the end of a verse. Psalm 118 has the label and no title. */
const APPENDED_TITLE_PATTERN = / Psalm (\d+)(?: (.+))?$/;

const MISSING_TITLE = { chapter: 86, markup: 'A Prayer of David.' };

const PSALM_119_RANGE = getChapterRange({ bookId: PSALMS_BOOK_ID, chapter: 119 });
const VERSES_PER_LETTER = 8;
const LETTER_PREFIX_PATTERN = /^([A-Z]+)\. /;

/** Moves each title from the last verse of the preceding psalm to verse 0 of its own psalm. */
export function extractPsalmTitles(markupByVerseId: ReadonlyMap<number, string>): Map<number, string> {
  const markups = new Map(markupByVerseId);
  markups.set(getTitleVerseId(MISSING_TITLE.chapter), MISSING_TITLE.markup);
  for (const [verseId, markup] of markupByVerseId) {
    const match = APPENDED_TITLE_PATTERN.exec(markup);
    if (!match) continue;
    const [, chapter, titleMarkup] = match;
    markups.set(verseId, markup.slice(0, match.index));
    if (titleMarkup) markups.set(getTitleVerseId(Number(chapter)), titleMarkup);
  }
  return markups;
}

/** Removes the letter names from the verses of Psalm 119, and assigns each to the first verse of its stanza. */
export function extractLetterHeadings(markupByVerseId: ReadonlyMap<number, string>): {
  markups: Map<number, string>;
  headings: Map<number, string>;
} {
  const markups = new Map(markupByVerseId);
  const headings = new Map<number, string>();
  for (const [verseId, markup] of markupByVerseId) {
    if (!containsVerse(PSALM_119_RANGE, verseId)) continue;
    const [, letterName] = LETTER_PREFIX_PATTERN.exec(markup) ?? [];
    if (!letterName) continue;
    // The package has LAMEDH and MEM one verse early, so the stanza index rounds up.
    const stanzaIndex = Math.ceil((decodeVerseId(verseId).verse - 1) / VERSES_PER_LETTER);
    headings.set(PSALM_119_RANGE.startVerseId + stanzaIndex * VERSES_PER_LETTER, letterName);
    markups.set(verseId, markup.replace(LETTER_PREFIX_PATTERN, ''));
  }
  return { markups, headings };
}

function getTitleVerseId(chapter: number): number {
  return encodeVerseId({ bookId: PSALMS_BOOK_ID, chapter, verse: PSALM_TITLE_VERSE_NUMBER });
}
