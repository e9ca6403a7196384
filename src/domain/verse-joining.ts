import { joinStyledTexts, type StyledText } from './text-segments';
import type { ChapterVerse } from './verse';

const GAP_MARKER: StyledText = { text: '…', italicRanges: [] };

/** Joins `verses` into one paragraph, with an ellipsis wherever their numbers are not consecutive. */
export function joinVerses(verses: readonly ChapterVerse[]): StyledText {
  const parts = verses.flatMap((verse, index) => {
    const previousVerse = verses[index - 1];
    const followsGap = previousVerse !== undefined && verse.verseNumber !== previousVerse.verseNumber + 1;
    return followsGap ? [GAP_MARKER, verse] : [verse];
  });
  return joinStyledTexts(parts);
}
