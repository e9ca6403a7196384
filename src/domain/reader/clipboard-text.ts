import type { TranslationPassage } from '../translation-passage';
import { formatTranslationLabel } from '../verse';
import { joinVerses } from '../verse-joining';

/** Formats the verses as one paragraph, above a line like "John 3:16–17 (ASV)". */
export function formatClipboardText({ verses, reference, translationId }: TranslationPassage): string {
  return `${joinVerses(verses).text}\n${reference} (${formatTranslationLabel(translationId)})`;
}
