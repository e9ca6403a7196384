import { useEffect } from 'react';

import { useRecordSearch } from '../../data/recent-searches/recent-search-queries';
import type { RecentSearchRecorder } from '../../data/recent-searches/recent-search-recorder';
import type { SearchMatches } from '../../domain/search/search-result';

/** Adds the displayed search to the recent searches when it has at least one match. */
export function useSearchRecording(recorder: RecentSearchRecorder, matches: SearchMatches | null): void {
  const { mutate: recordSearch } = useRecordSearch(recorder);
  const request = matches?.request;
  const resultCount = matches?.totalCount ?? 0;

  useEffect(() => {
    if (!request || resultCount === 0) return;
    const { query, testament, bookId } = request;
    recordSearch({ query, testament, bookId, resultCount, createdAt: Date.now() });
  }, [request, resultCount, recordSearch]);
}
