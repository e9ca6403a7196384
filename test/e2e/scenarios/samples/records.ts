import type { Backup } from '../../../../src/domain/backup/backup';
import { PLAN_DAYS } from '../../../../src/domain/plan/plan-days';
import { listPassageKeys } from '../../../../src/domain/plan/plan-passage';
import type { ChapterLocation } from '../../../../src/domain/verse-id';
import { getPastTimestamp } from '../clock';

const HISTORY_ENTRIES_PER_DAY = 2;

export function createTimestamps(ageInDays: number): { createdAt: number; updatedAt: number } {
  return { createdAt: getPastTimestamp(ageInDays), updatedAt: getPastTimestamp(ageInDays) };
}

/** Checks every passage of the first `dayCount` days, one day at a time up to yesterday. */
export function createPlanProgress(dayCount: number): Backup['planProgress'] {
  return PLAN_DAYS.slice(0, dayCount)
    .flatMap(listPassageKeys)
    .map((key) => ({ ...key, doneAt: getPastTimestamp(dayCount - key.day + 1) }));
}

/** `locations` are ordered from the newest to the oldest. */
export function createHistoryEntries(locations: readonly ChapterLocation[]): Backup['historyEntries'] {
  return locations.map((location, index) => ({
    ...location,
    id: `history-${index}`,
    translationId: 'asv',
    openedAt: getPastTimestamp(Math.floor(index / HISTORY_ENTRIES_PER_DAY), 1 + (index % HISTORY_ENTRIES_PER_DAY)),
  }));
}

type Search = Omit<Backup['recentSearches'][number], 'id' | 'createdAt'>;

/** `searches` are ordered from the newest to the oldest. */
export function createRecentSearches(searches: readonly Search[]): Backup['recentSearches'] {
  return searches.map((search, index) => ({ ...search, id: `search-${index}`, createdAt: getPastTimestamp(index) }));
}
