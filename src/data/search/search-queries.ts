import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import { findMatches, listMatchPage, SEARCH_PAGE_SIZE } from './match-store';
import { findSuggestions } from './suggestion-store';
import { getQueryStatus, NO_SEARCH_FILTER, type SearchRequest } from '../../domain/search/search-request';
import {
  hasFewMatches,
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

const WARM_UP_REQUEST: SearchRequest = { ...NO_SEARCH_FILTER, query: 'thy word', sortOrder: 'bestMatch' };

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
    // Two searches share no rows, and comparing them would visit every verse id.
    structuralSharing: false,
    enabled: getQueryStatus(request.query) === 'valid',
    gcTime: SEARCH_CACHE_TIME_MS,
  });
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

/**
 * Returns a function that runs one search after launch and discards it. The user's first search then finds the verse
 * table in memory and the index's upper pages in SQLite's cache.
 */
export function useSearchWarmUp(): () => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return function warmUpSearch() {
    const query = queryClient.query({
      queryKey: ['bible', 'search', 'warm-up'],
      queryFn: () => loadPage(database, WARM_UP_REQUEST, null).then(() => null),
      gcTime: Infinity,
    });
    // The user's search reports a failed statement.
    void Promise.allSettled([query]);
  };
}

async function loadOverview(executor: SqlExecutor, request: SearchRequest): Promise<SearchOverview> {
  const [matches, reference, topic] = await Promise.all([
    findMatches(executor, request),
    resolveReference(executor, request.query),
    findTopicForQuery(executor, request.query),
  ]);
  const leadingSuggestions = hasFewMatches(matches) ? null : await findSuggestions(executor, matches);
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
