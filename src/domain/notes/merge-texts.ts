import { isBlank, type Note } from './note';

/** Returns a text that contains both arguments. A text that the other already contains is not repeated. */
export function mergeTexts(currentText: string, incomingText: string): string {
  if (isBlank(incomingText) || currentText.includes(incomingText)) return currentText;
  if (isBlank(currentText) || incomingText.includes(currentText)) return incomingText;
  return `${currentText}\n\n${incomingText}`;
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
