import { useDeferredValue, useEffect } from 'react';

import { useRecordSearch } from '../../data/recent-searches/recent-search-queries';
import type { RecentSearchRecorder } from '../../data/recent-searches/recent-search-recorder';
import type { SearchMatches } from '../../domain/search/search-result';

/** Adds the displayed search to the recent searches when it has at least one match. */
export function useSearchRecording(recorder: RecentSearchRecorder, matches: SearchMatches | null): void {
  const { mutate: recordSearch } = useRecordSearch(recorder);
  // The deferred value keeps the write from delaying the first paint of the matches.
  const renderedMatches = useDeferredValue(matches);

  useEffect(() => {
    if (!renderedMatches || renderedMatches.totalCount === 0) return;
    const { query, testament, bookId } = renderedMatches.request;
    recordSearch({ query, testament, bookId, resultCount: renderedMatches.totalCount, createdAt: Date.now() });
  }, [renderedMatches, recordSearch]);
}
