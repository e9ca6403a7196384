import { groupBy } from 'es-toolkit';

import type { Verse } from '../../../src/domain/verse';
import { decodeVerseId, getChapterRange } from '../../../src/domain/verse-id';

/** A start that only one translation marks must leave at least this many verses on each side. */
const MIN_PARAGRAPH_VERSE_COUNT = 3;

const SENTENCE_END_PATTERN = /[.?!][)\]]?$/;
const SELAH_PATTERN = /Selah\.?$/;

export interface ParagraphHints {
  kjvVerseIds: ReadonlySet<number>;
  webVerseIds: ReadonlySet<number>;
  headingVerseIds: ReadonlySet<number>;
}

/** Returns the ids of the verses that start a paragraph or a stanza. `verses` must be in canonical order. */
export function computeParagraphStarts(verses: readonly Verse[], hints: ParagraphHints): Set<number> {
  const chapters = Object.values(groupBy(verses, ({ id }) => getChapterRange(decodeVerseId(id)).startVerseId));
  return new Set(chapters.flatMap((chapterVerses) => computeChapterStarts(chapterVerses, hints)));
}

function computeChapterStarts(
  verses: readonly Verse[],
  { kjvVerseIds, webVerseIds, headingVerseIds }: ParagraphHints,
): number[] {
  const startIds: number[] = [];
  const kjvOnlyIds: number[] = [];
  const webOnlyIds: number[] = [];
  for (const [index, { id }] of verses.entries()) {
    const previousText = verses[index - 1]?.text;
    if (previousText === undefined || headingVerseIds.has(id) || SELAH_PATTERN.test(previousText)) {
      startIds.push(id);
      continue;
    }
    if (!SENTENCE_END_PATTERN.test(previousText)) continue;
    const isNearChapterEnd = verses.length - index < MIN_PARAGRAPH_VERSE_COUNT;
    if (kjvVerseIds.has(id) && webVerseIds.has(id)) startIds.push(id);
    else if (kjvVerseIds.has(id) && !isNearChapterEnd) kjvOnlyIds.push(id);
    else if (webVerseIds.has(id) && !isNearChapterEnd) webOnlyIds.push(id);
  }

  // The KJV has precedence because the WEB also starts a paragraph at each change of speaker.
  for (const candidateId of [...kjvOnlyIds, ...webOnlyIds]) {
    const isNearOtherStart = startIds.some((startId) => Math.abs(startId - candidateId) < MIN_PARAGRAPH_VERSE_COUNT);
    if (!isNearOtherStart) startIds.push(candidateId);
  }
  return startIds;
}
