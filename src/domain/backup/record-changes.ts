import { isEqual } from 'es-toolkit/predicate/isEqual';

import { mergeLessons } from './lesson-merge';
import { mergeRecentSearches } from './recent-search-merge';
import { formatPassageKey, type UserRecords } from './user-records';
import { mergeNotes } from '../notes/merge-texts';

interface MergeRule<Item> {
  getKey: (item: Item) => string | number;
  /** Combines the two records that have one key. */
  mergeRecords: (local: Item, incoming: Item) => Item;
}

/**
 * Merges `incoming` into `local`, and returns only the records that are new or changed.
 * `planStartDate` is null when it is unchanged. `recentSearches` is the complete list, or empty when it is unchanged.
 */
export function getRecordChanges(local: UserRecords, incoming: UserRecords): UserRecords {
  const recentSearches = mergeRecentSearches(local.recentSearches, incoming.recentSearches);
  return {
    notes: listChangedRecords(local.notes, incoming.notes, {
      getKey: (note) => note.verseId,
      mergeRecords: (localNote, incomingNote) => mergeNotes(...sortVersions(localNote, incomingNote)),
    }),
    journalEntries: listChangedRecords(local.journalEntries, incoming.journalEntries, {
      getKey: (entry) => entry.date,
      mergeRecords: (localEntry, incomingEntry) => ({
        ...mergeNotes(...sortVersions(localEntry, incomingEntry)),
        verseId: localEntry.verseId,
      }),
    }),
    highlights: listChangedRecords(local.highlights, incoming.highlights, {
      getKey: (highlight) => highlight.verseId,
      mergeRecords: (localHighlight, incomingHighlight) =>
        incomingHighlight.updatedAt > localHighlight.updatedAt ? incomingHighlight : localHighlight,
    }),
    favorites: listChangedRecords(local.favorites, incoming.favorites, {
      getKey: (favorite) => favorite.verseId,
      mergeRecords: (localFavorite) => localFavorite,
    }),
    lessons: listChangedRecords(local.lessons, incoming.lessons, {
      getKey: (lesson) => lesson.id,
      mergeRecords: (localLesson, incomingLesson) => mergeLessons(...sortVersions(localLesson, incomingLesson)),
    }),
    planStartDate: getChangedStartDate(local.planStartDate, incoming.planStartDate),
    planProgress: listChangedRecords(local.planProgress, incoming.planProgress, {
      getKey: formatPassageKey,
      mergeRecords: (localPassage) => localPassage,
    }),
    historyEntries: listChangedRecords(local.historyEntries, incoming.historyEntries, {
      getKey: (entry) => entry.id,
      mergeRecords: (localEntry, incomingEntry) =>
        incomingEntry.openedAt > localEntry.openedAt ? incomingEntry : localEntry,
    }),
    recentSearches: isEqual(recentSearches, local.recentSearches) ? [] : recentSearches,
  };
}

/** Returns the incoming records that have no local record, and the merged records that differ from the local ones. */
function listChangedRecords<Item>(
  localRecords: readonly Item[],
  incomingRecords: readonly Item[],
  { getKey, mergeRecords }: MergeRule<Item>,
): Item[] {
  const localRecordsByKey = new Map(localRecords.map((record) => [getKey(record), record]));
  const changedRecords: Item[] = [];
  for (const incomingRecord of incomingRecords) {
    const localRecord = localRecordsByKey.get(getKey(incomingRecord));
    const mergedRecord = localRecord === undefined ? incomingRecord : mergeRecords(localRecord, incomingRecord);
    if (!isEqual(mergedRecord, localRecord)) changedRecords.push(mergedRecord);
  }
  return changedRecords;
}

/** With equal `updatedAt` values the local version is the newer one, so a repeated restore changes nothing. */
function sortVersions<Item extends { updatedAt: number }>(local: Item, incoming: Item): [older: Item, newer: Item] {
  return incoming.updatedAt > local.updatedAt ? [local, incoming] : [incoming, local];
}

function getChangedStartDate(localDate: string | null, incomingDate: string | null): string | null {
  if (localDate === null || incomingDate === null) return incomingDate;
  return incomingDate < localDate ? incomingDate : null;
}
