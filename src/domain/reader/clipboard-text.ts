import type { TranslationPassage } from '../translation-passage';
import { formatTranslationLabel } from '../verse';

/** Formats the verses as one paragraph, with an ellipsis at each gap, above a line like "John 3:16–17 (ASV)". */
export function formatClipboardText({ verses, reference, translationId }: TranslationPassage): string {
  const verseTexts = verses.map(({ text, verseNumber }, index) => {
    const previousVerse = verses[index - 1];
    const followsGap = previousVerse !== undefined && verseNumber > previousVerse.verseNumber + 1;
    return followsGap ? `… ${text}` : text;
  });
  return `${verseTexts.join(' ')}\n${reference} (${formatTranslationLabel(translationId)})`;
}
