import { range } from 'es-toolkit';

import { computeParagraphStarts } from '../../../scripts/database/text/paragraph-layout';

const CHAPTER_BASE_ID = 1_001_000;

interface ChapterInput {
  kjv?: number[];
  web?: number[];
  headings?: number[];
  texts?: Record<number, string>;
}

/** Returns the verse numbers that start a paragraph in a chapter of 12 verses. */
function listStarts({ kjv = [], web = [], headings = [], texts = {} }: ChapterInput): number[] {
  const verseNumbers = range(1, 13);
  const verses = verseNumbers.map((verse) => ({
    id: CHAPTER_BASE_ID + verse,
    text: texts[verse] ?? 'A sentence.',
    italicRanges: [],
  }));
  const startIds = computeParagraphStarts(verses, {
    kjvVerseIds: createVerseIdSet(kjv),
    webVerseIds: createVerseIdSet(web),
    headingVerseIds: createVerseIdSet(headings),
  });
  return verseNumbers.filter((verse) => startIds.has(CHAPTER_BASE_ID + verse));
}

function createVerseIdSet(verseNumbers: number[]): Set<number> {
  return new Set(verseNumbers.map((verse) => CHAPTER_BASE_ID + verse));
}

describe('computeParagraphStarts', () => {
  it('keeps every start that both translations mark', () => {
    expect(listStarts({ kjv: [2, 12], web: [2, 12] })).toEqual([1, 2, 12]);
  });

  it('drops a start from one translation that would leave a short paragraph', () => {
    expect(listStarts({ web: [2, 5, 6, 11] })).toEqual([1, 5]);
  });

  it('prefers the KJV when the two translations mark adjacent verses', () => {
    expect(listStarts({ kjv: [6], web: [5] })).toEqual([1, 6]);
  });

  it('drops a start inside a sentence', () => {
    expect(listStarts({ kjv: [6], web: [6], texts: { 5: 'And he spake, saying,' } })).toEqual([1]);
  });

  it('starts a stanza after Selah', () => {
    expect(listStarts({ texts: { 2: 'There is no help. Selah' } })).toEqual([1, 3]);
  });

  it('starts a stanza at a heading', () => {
    expect(listStarts({ headings: [9] })).toEqual([1, 9]);
  });
});
