import { useCallback, useMemo, useState } from 'react';

import { useSearchResults, type SearchResults } from '../../data/search/search-queries';
import { getQueryStatus, type QueryStatus, type SearchRequest } from '../../domain/search/search-request';

export type SearchState = { status: 'valid'; results: SearchResults } | { status: Exclude<QueryStatus, 'valid'> };

interface SearchStateResult {
  state: SearchState;
  loadNextPage: () => void;
}

/** Runs `request`. `state` keeps its previous value while the results load, so the screen changes once. */
export function useSearchState(request: SearchRequest): SearchStateResult {
  const status = getQueryStatus(request.query);
  const { data: results, fetchNextPage } = useSearchResults(request);

  const loadedState = useMemo((): SearchState | undefined => {
    if (status !== 'valid') return { status };
    return results && { status, results };
  }, [status, results]);

  const [state, setState] = useState<SearchState>({ status: 'empty' });
  if (loadedState && loadedState !== state) setState(loadedState);

  const loadNextPage = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { state, loadNextPage };
}
