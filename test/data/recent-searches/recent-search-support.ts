import { listRecentSearches } from '../../../src/data/recent-searches/recent-search-store';
import type { NewRecentSearch } from '../../../src/domain/recent-search';
import type { SqlExecutor } from '../../../src/services/database';

export function buildSearch(query: string, overrides: Partial<NewRecentSearch> = {}): NewRecentSearch {
  return { query, testament: 'ALL', bookId: null, resultCount: 1, createdAt: 1_000, ...overrides };
}

export async function listRecentQueries(executor: SqlExecutor) {
  const searches = await listRecentSearches(executor);
  return searches.map((search) => search.query);
}
