/** The editor's limit. A stored note can be longer, because a restore merges conflicting texts. */
export const MAX_NOTE_LENGTH = 5_000;
export const MAX_JOURNAL_ENTRY_LENGTH = 20_000;

export interface Note {
  verseId: number;
  text: string;
  createdAt: number;
  updatedAt: number;
}

/** A dated note on a daily verse. Users know it as a reflection. */
export interface JournalEntry extends Note {
  /** The local calendar date, as YYYY-MM-DD. */
  date: string;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}
