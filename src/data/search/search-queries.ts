import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { findMatches, listMatchPage, SEARCH_PAGE_SIZE } from './match-store';
import { findSuggestions } from './suggestion-store';
import { getQueryStatus, type SearchRequest } from '../../domain/search/search-request';
import {
  hasTrailingSuggestions,
  type SearchMatches,
  type SearchSuggestions,
  type VerseResult,
} from '../../domain/search/search-result';
import type { TopicSummary } from '../../domain/topics/topic';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';
import { resolveReference, type ReferenceResult } from '../references/reference-store';
import { findTopicForQuery } from '../topics/topic-index-store';

/** What a search shows above its first match. */
interface SearchOverview {
  matches: SearchMatches;
  /** Null when the query names no passage. */
  reference: ReferenceResult | null;
  /** Null when the query names no topic. */
  topic: TopicSummary | null;
  /** Null with few matches, which do not wait for the slower suggestions that follow them. */
  leadingSuggestions: SearchSuggestions | null;
}

export interface SearchResults extends SearchOverview {
  /** The verses of the pages loaded so far. */
  verses: VerseResult[];
}

interface PageCursor {
  overview: SearchOverview;
  offset: number;
}

interface ResultPage extends PageCursor {
  verses: VerseResult[];
}

/** Typing leaves one cache entry for each pause, so unused entries are dropped early. */
const SEARCH_CACHE_TIME_MS = 30_000;

type SearchQueryOptions = UseInfiniteQueryOptions<ResultPage, Error, SearchResults, QueryKey, PageCursor | null>;

/** Each request has its own cache entry, so a slow earlier search cannot replace a later one. */
function buildSearchQuery(executor: SqlExecutor, request: SearchRequest): SearchQueryOptions {
  return {
    queryKey: ['bible', 'search', 'matches', request],
    queryFn: ({ pageParam }) => loadPage(executor, request, pageParam),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: mergePages,
    // Two searches share no rows, and comparing them would visit every verse id.
    structuralSharing: false,
    enabled: getQueryStatus(request.query) === 'valid',
    gcTime: SEARCH_CACHE_TIME_MS,
  };
}

/** Runs `request`, and pages through its matches. `data` is undefined while the query is not `valid`. */
export function useSearchResults(request: SearchRequest): UseInfiniteQueryResult<SearchResults> {
  const { database } = useServices();
  return useInfiniteQuery(buildSearchQuery(database, request));
}

/** Returns a function that starts a search without waiting for a render, and caches it for `useSearchResults`. */
export function usePrefetchSearch(): (request: SearchRequest) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return function prefetchSearch(request) {
    if (getQueryStatus(request.query) !== 'valid') return;
    // useSearchResults reports a failed query.
    void Promise.allSettled([queryClient.infiniteQuery(buildSearchQuery(database, request))]);
  };
}

/** Loads the suggestions that follow few matches. The deferred value keeps it from delaying their first paint. */
export function useTrailingSuggestions(matches: SearchMatches): UseQueryResult<SearchSuggestions> {
  const { database } = useServices();
  const areMatchesRendered = useDeferredValue<SearchMatches | null>(matches, null) === matches;
  return useQuery({
    queryKey: ['bible', 'search', 'suggestions', matches.request],
    queryFn: () => findSuggestions(database, matches),
    enabled: areMatchesRendered,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}

async function loadOverview(executor: SqlExecutor, request: SearchRequest): Promise<SearchOverview> {
  const [matches, reference, topic] = await Promise.all([
    findMatches(executor, request),
    resolveReference(executor, request.query),
    findTopicForQuery(executor, request.query),
  ]);
  const leadingSuggestions = hasTrailingSuggestions(matches) ? null : await findSuggestions(executor, matches);
  return { matches, reference, topic, leadingSuggestions };
}

async function loadPage(executor: SqlExecutor, request: SearchRequest, cursor: PageCursor | null): Promise<ResultPage> {
  const { overview, offset } = cursor ?? { overview: await loadOverview(executor, request), offset: 0 };
  return { overview, offset, verses: await listMatchPage(executor, overview.matches, offset) };
}

function getNextCursor({ overview, offset }: ResultPage): PageCursor | null {
  const nextOffset = offset + SEARCH_PAGE_SIZE;
  return nextOffset < overview.matches.verseIds.length ? { overview, offset: nextOffset } : null;
}

function mergePages({ pages }: InfiniteData<ResultPage>): SearchResults {
  const overview = pages[0]?.overview;
  if (!overview) throw new Error('pages must hold at least one page');
  return { ...overview, verses: pages.flatMap((page) => page.verses) };
}
