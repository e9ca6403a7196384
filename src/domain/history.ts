import { formatLocalDate } from './local-date';
import type { ChapterLocation } from './verse-id';

/** Opening a chapter again within this interval updates its entry instead of adding one. */
export const HISTORY_MERGE_INTERVAL_MS = 10 * 60_000;
export const RECENT_CHAPTER_LIMIT = 10;

export interface OpenedChapter extends ChapterLocation {
  openedAt: number;
}

export interface HistoryEntry extends OpenedChapter {
  id: string;
  translationId: string;
}

export interface GroupedHistoryEntry extends HistoryEntry {
  isFirstOfDate: boolean;
  isLastOfDate: boolean;
}

/** Marks the boundaries between local dates. `entries` must be sorted by `openedAt`. */
export function groupEntriesByDate(entries: readonly HistoryEntry[]): GroupedHistoryEntry[] {
  const localDates = entries.map(({ openedAt }) => formatLocalDate(openedAt));
  return entries.map((entry, index) => ({
    ...entry,
    isFirstOfDate: localDates[index] !== localDates[index - 1],
    isLastOfDate: localDates[index] !== localDates[index + 1],
  }));
}
