import { deleteRecentSearches, upsertRecentSearch } from './recent-search-store';
import { isIncrementalEdit, type NewRecentSearch, type RecentSearch } from '../../domain/recent-search';
import type { Database } from '../../services/database';

/**
 * Saves searches so that typing "fo", "forg" and "forgive" leaves one entry. A new entry is provisional until it is
 * confirmed or submitted, and an incremental edit replaces a provisional entry.
 */
export interface RecentSearchRecorder {
  recordSearch(search: NewRecentSearch): Promise<void>;
  confirmNewestSearch(): void;
  /** Confirms the entry for `query`, also when its results load, and are recorded, after this call. */
  markQuerySubmitted(query: string): void;
}

export function createRecentSearchRecorder(database: Database): RecentSearchRecorder {
  let provisionalSearch: RecentSearch | null = null;
  let submittedQuery: string | null = null;

  function recordSearch(search: NewRecentSearch): Promise<void> {
    return database.runInTransaction(async (transaction) => {
      if (provisionalSearch && isIncrementalEdit(provisionalSearch, search)) {
        await deleteRecentSearches(transaction, [provisionalSearch.id]);
      }
      const { id, hadDuplicate } = await upsertRecentSearch(transaction, search);
      // An earlier search for "love" must survive the typing of "love one another".
      const isConfirmed = hadDuplicate || search.query === submittedQuery;
      provisionalSearch = isConfirmed ? null : { ...search, id };
    });
  }

  function confirmNewestSearch(): void {
    provisionalSearch = null;
    submittedQuery = null;
  }

  function markQuerySubmitted(query: string): void {
    if (provisionalSearch?.query === query) provisionalSearch = null;
    submittedQuery = query;
  }

  return { recordSearch, confirmNewestSearch, markQuerySubmitted };
}
