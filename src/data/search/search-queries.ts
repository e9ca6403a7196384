import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findMatches, listMatchPage, SEARCH_PAGE_SIZE } from './match-store';
import { findSuggestions } from './suggestion-store';
import { getQueryStatus, type SearchRequest } from '../../domain/search/search-request';
import type { SearchMatches, SearchSuggestions, VerseResult } from '../../domain/search/search-result';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';

export interface SearchResults extends SearchMatches {
  /** The verses of the pages loaded so far. */
  verses: VerseResult[];
  /** True when `totalCount` exceeds the number of verses that the sort order lists. */
  isCapped: boolean;
}

interface PageCursor {
  matches: SearchMatches;
  offset: number;
}

interface ResultPage extends PageCursor {
  verses: VerseResult[];
}

/** Typing leaves one cache entry for each pause, so unused entries are dropped early. */
const SEARCH_CACHE_TIME_MS = 30_000;

/**
 * Runs `request`, and pages through its matches with `fetchNextPage`. `data` is undefined while the query is not
 * `valid`. Each request has its own cache entry, so a slow earlier search cannot replace a later one.
 */
export function useSearchResults(request: SearchRequest): UseInfiniteQueryResult<SearchResults> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['bible', 'search', 'matches', request],
    queryFn: ({ pageParam }: { pageParam: PageCursor | null }) => loadPage(database, request, pageParam),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: mergePages,
    enabled: getQueryStatus(request.query) === 'valid',
    staleTime: Infinity,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}

/** Pass the `data` of `useSearchResults`, so that suggestions start after the first page and never delay it. */
export function useSearchSuggestions(matches: SearchMatches | undefined): UseQueryResult<SearchSuggestions> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'search', 'suggestions', matches?.request],
    queryFn: matches ? () => findSuggestions(database, matches) : skipToken,
    staleTime: Infinity,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}

async function loadPage(executor: SqlExecutor, request: SearchRequest, cursor: PageCursor | null): Promise<ResultPage> {
  const { matches, offset } = cursor ?? { matches: await findMatches(executor, request), offset: 0 };
  return { matches, offset, verses: await listMatchPage(executor, matches, offset) };
}

function getNextCursor({ matches, offset }: ResultPage): PageCursor | null {
  const nextOffset = offset + SEARCH_PAGE_SIZE;
  return nextOffset < matches.verseIds.length ? { matches, offset: nextOffset } : null;
}

function mergePages({ pages }: InfiniteData<ResultPage>): SearchResults {
  const matches = pages[0]?.matches;
  if (!matches) throw new Error('pages must hold at least one page');
  return {
    ...matches,
    verses: pages.flatMap((page) => page.verses),
    isCapped: matches.totalCount > matches.verseIds.length,
  };
}
