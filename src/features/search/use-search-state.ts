import { useCallback, useMemo, useState } from 'react';

import { useSearchResults, useSearchSuggestions, type SearchResults } from '../../data/search/search-queries';
import { getQueryStatus, type QueryStatus, type SearchRequest } from '../../domain/search/search-request';
import type { SearchSuggestions } from '../../domain/search/search-result';

/** Everything that one request found. */
export interface SearchResponse {
  status: 'valid';
  results: SearchResults;
  /** Undefined while they load. */
  suggestions: SearchSuggestions | undefined;
}

export type SearchState = SearchResponse | { status: Exclude<QueryStatus, 'valid'> };

interface SearchStateResult {
  state: SearchState;
  loadNextPage: () => void;
}

/**
 * Runs the queries for `request`. `state` keeps its previous value until all that is drawn above the first match has
 * loaded. The screen then changes once, and no row moves afterwards.
 */
export function useSearchState(request: SearchRequest): SearchStateResult {
  const status = getQueryStatus(request.query);
  const { data: results, fetchNextPage } = useSearchResults(request);
  const { data: suggestions } = useSearchSuggestions(results?.matches);

  const loadedState = useMemo((): SearchState | null => {
    if (status !== 'valid') return { status };
    if (results === undefined) return null;
    // With no match, the suggestions are at the top of the list.
    if (results.matches.totalCount === 0 && suggestions === undefined) return null;
    return { status, results, suggestions };
  }, [status, results, suggestions]);

  const [state, setState] = useState<SearchState>({ status: 'empty' });
  if (loadedState !== null && loadedState !== state) setState(loadedState);

  const loadNextPage = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { state, loadNextPage };
}
