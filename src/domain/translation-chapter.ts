import { range } from 'es-toolkit/math/range';

import type { ChapterRequest, TranslationVerse } from './translation-contract';
import type { Chapter, ChapterVerse } from './verse';
import { encodeVerseId } from './verse-id';
import { getBundledVerseId } from './versification';

/** Gives each verse its bundled id. A verse number that `verses` skips becomes an omitted verse. */
export function buildTranslationChapter(request: ChapterRequest, verses: readonly TranslationVerse[]): Chapter {
  const { translationId, bookId, chapter } = request;
  const textsByVerseNumber = new Map(verses.map(({ verse, text }) => [verse, text]));
  const lastVerseNumber = verses.at(-1)?.verse ?? 0;

  // The API serves plain text, so the layout fields are empty.
  const chapterVerses = range(1, lastVerseNumber + 1).map((verseNumber): ChapterVerse => ({
    id: getBundledVerseId(translationId, encodeVerseId({ bookId, chapter, verse: verseNumber })),
    verseNumber,
    text: textsByVerseNumber.get(verseNumber) ?? '',
    isOmitted: !textsByVerseNumber.has(verseNumber),
    italicRanges: [],
    poetryLineOffsets: [],
    startsParagraph: false,
    heading: null,
  }));
  return { translationId, bookId, chapter, psalmTitle: null, verses: chapterVerses };
}
