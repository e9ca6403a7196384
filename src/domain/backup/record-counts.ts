import type { Backup } from './backup';

/** The lists of a backup, in the order that the app shows them. */
const RECORD_LIST_NAMES = [
  'notes',
  'journalEntries',
  'highlights',
  'favorites',
  'lessons',
  'planProgress',
  'historyEntries',
  'recentSearches',
  'drafts',
] as const;

export type RecordListName = (typeof RECORD_LIST_NAMES)[number];

export interface RecordCount {
  listName: RecordListName;
  count: number;
}

/** Returns the length of each list that is not empty. */
export function countRecords(lists: Pick<Backup, RecordListName>): RecordCount[] {
  return RECORD_LIST_NAMES.map((listName) => ({ listName, count: lists[listName].length })).filter(
    ({ count }) => count > 0,
  );
}
