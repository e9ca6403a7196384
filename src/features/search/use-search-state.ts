import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useReference } from '../../data/references/reference-queries';
import type { ReferenceResult } from '../../data/references/reference-store';
import { useSearchResults, useSearchSuggestions, type SearchResults } from '../../data/search/search-queries';
import { useTopicForQuery } from '../../data/topics/topic-queries';
import { getQueryStatus, type QueryStatus, type SearchRequest } from '../../domain/search/search-request';
import { SUGGESTION_MATCH_THRESHOLD, type SearchSuggestions } from '../../domain/search/search-result';

/** Everything that one request found. */
export interface SearchResponse {
  status: 'valid';
  results: SearchResults;
  reference: ReferenceResult | null;
  hasTopic: boolean;
  /** Undefined while they load. */
  suggestions: SearchSuggestions | undefined;
}

export type SearchState = SearchResponse | { status: Exclude<QueryStatus, 'valid'> };

interface SearchStateResult {
  state: SearchState;
  loadNextPage: () => void;
}

/** True when the suggestions follow a short list of matches. Otherwise they are above the list, or there is no list. */
export function hasFewMatches({ totalCount }: SearchResults): boolean {
  return totalCount > 0 && totalCount < SUGGESTION_MATCH_THRESHOLD;
}

/**
 * Runs the queries for `request`. They finish at different times, so `state` keeps its previous value until all that
 * is drawn above the first match has loaded. The screen then changes once, and no row moves afterwards.
 */
export function useSearchState(request: SearchRequest): SearchStateResult {
  const status = getQueryStatus(request.query);
  const validQuery = status === 'valid' ? request.query : '';
  const resultsQuery = useSearchResults(request);
  const results = getCurrentData(resultsQuery);
  const reference = getCurrentData(useReference(validQuery));
  const topic = getCurrentData(useTopicForQuery(validQuery));
  const suggestions = getCurrentData(useSearchSuggestions(results));

  const loadedState = useMemo((): SearchState | null => {
    if (status !== 'valid') return { status };
    if (results === undefined || reference === undefined || topic === undefined) return null;
    // Matches never wait for similar verses: with many matches, the suggestions are one lookup of the ASV's words.
    if (suggestions === undefined && !hasFewMatches(results)) return null;
    return { status, results, reference, hasTopic: topic !== null, suggestions };
  }, [status, results, reference, topic, suggestions]);

  const [state, setState] = useState<SearchState>({ status: 'empty' });
  if (loadedState !== null && loadedState !== state) setState(loadedState);

  const { fetchNextPage } = resultsQuery;
  const loadNextPage = useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]);
  return { state, loadNextPage };
}

/** Returns undefined while `data` belongs to a previous query key. */
function getCurrentData<Data>(query: Pick<UseQueryResult<Data>, 'data' | 'isPlaceholderData'>): Data | undefined {
  return query.isPlaceholderData ? undefined : query.data;
}
