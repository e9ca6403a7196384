import { readAsvMarkups } from './asv-source';
import { applyCorrections, readCorrections } from './corrections';
import { normalizeDashes, parseMarkup } from './markup';
import { extractLetterHeadings, extractPsalmTitles, PSALM_TITLE_VERSE_NUMBER } from './psalm-headings';
import type { Verse } from '../../../src/domain/verse';
import { decodeVerseId } from '../../../src/domain/verse-id';

export interface CleanText {
  /** In canonical order. */
  verses: Verse[];
  psalmTitles: { chapter: number; text: string }[];
  /** The letter names of Psalm 119, by verse id. */
  headings: Map<number, string>;
}

/** Reads the ASV package and runs every cleanup step on it. */
export function readCleanText(): CleanText {
  const { markups, headings } = extractLetterHeadings(extractPsalmTitles(readAsvMarkups()));
  const normalizedMarkups = new Map([...markups].map(([verseId, markup]) => [verseId, normalizeDashes(markup)]));
  const correctedMarkups = applyCorrections(normalizedMarkups, readCorrections());

  const cleanText: CleanText = { verses: [], psalmTitles: [], headings };
  for (const [id, markup] of [...correctedMarkups].sort(([leftId], [rightId]) => leftId - rightId)) {
    const { chapter, verse } = decodeVerseId(id);
    const { text, italicRanges } = parseMarkup(markup);
    if (verse === PSALM_TITLE_VERSE_NUMBER) cleanText.psalmTitles.push({ chapter, text });
    else cleanText.verses.push({ id, text, italicRanges });
  }
  return cleanText;
}
