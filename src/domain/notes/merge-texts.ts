import type { Note } from './note';

const PARAGRAPH_SEPARATOR_PATTERN = /\n\s*\n/;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/**
 * Returns a text that contains every paragraph of both arguments: one of them when it already does, and otherwise
 * `firstText` followed by the paragraphs that it lacks.
 */
export function mergeTexts(firstText: string, secondText: string): string {
  if (firstText === secondText || listMissingParagraphs(secondText, firstText).length === 0) return secondText;
  return [firstText, ...listMissingParagraphs(firstText, secondText)].join('\n\n');
}

/** Combines two versions of one note or journal entry. `current` is null when only `incoming` exists. */
export function mergeNotes<Version extends Note>(current: Version | null, incoming: Version): Version {
  if (current === null) return incoming;
  return {
    ...current,
    text: mergeTexts(current.text, incoming.text),
    createdAt: Math.min(current.createdAt, incoming.createdAt),
    updatedAt: Math.max(current.updatedAt, incoming.updatedAt),
  };
}

/** Returns the paragraphs of `sourceText` that `targetText` does not contain. */
function listMissingParagraphs(targetText: string, sourceText: string): string[] {
  const paddedTargetText = padWords(targetText);
  return sourceText
    .split(PARAGRAPH_SEPARATOR_PATTERN)
    .filter((paragraph) => !paddedTargetText.includes(padWords(paragraph.trim())));
}

/** Surrounds each word with spaces, so that a substring search does not find "sin" in "blessing". */
function padWords(text: string): string {
  return text.replace(WORD_PATTERN, ' $& ');
}
