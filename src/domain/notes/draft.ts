import { mergeTexts } from './merge-texts';

export interface Draft {
  text: string;
  /** The saved text that `text` is an edit of. Empty when nothing was saved. */
  baseText: string;
}

export interface DraftRecord extends Draft {
  key: string;
}

/** True when `draft` holds edits, and the saved text changed to something else after they were made. */
export function hasDraftConflict(draft: Draft | null, savedText: string): boolean {
  return draft !== null && draft.text !== draft.baseText && savedText !== draft.baseText && savedText !== draft.text;
}

/** Returns the text to edit. In a conflict it contains both texts, so a stale draft never replaces a newer note. */
export function resolveDraftText(draft: Draft | null, savedText: string): string {
  if (draft === null) return savedText;
  if (hasDraftConflict(draft, savedText)) return mergeTexts(savedText, draft.text);
  return draft.baseText === savedText ? draft.text : savedText;
}
