import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listFeaturedThemes, listThemes, listTopicsByLetter, searchTopics } from './topic-index-store';
import { getTopic, getTopicPage, type TopicPage } from './topic-store';
import type { Topic, TopicItem, TopicLocation, TopicSummary } from '../../domain/topics/topic';
import type { SqlExecutor } from '../../services/database';
import { useServices } from '../../services/services-context';

export interface TopicFilter {
  /** Overrides `letter` unless it is empty. */
  searchText: string;
  /** Null selects the themes. */
  letter: string | null;
}

interface TopicList {
  /** Identifies the filter that produced `topics`. */
  filterKey: string;
  topics: TopicSummary[];
}

/** Keeps the previous list while the next one loads. */
export function useTopicList(filter: TopicFilter): UseQueryResult<TopicList> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'topic-list', filter],
    queryFn: async () => ({ filterKey: JSON.stringify(filter), topics: await listFilteredTopics(database, filter) }),
    placeholderData: keepPreviousData,
  });
}

export function useFeaturedThemes(): UseQueryResult<TopicSummary[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'featured-themes'],
    queryFn: () => listFeaturedThemes(database),
  });
}

export function useTopic(slug: string): UseQueryResult<Topic | null> {
  const { database } = useServices();
  return useQuery({ queryKey: ['bible', 'topic', slug], queryFn: () => getTopic(database, slug) });
}

export function useTopicItems({ slug, subtopicId }: TopicLocation): UseInfiniteQueryResult<TopicItem[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['bible', 'topic-items', slug, subtopicId],
    queryFn: ({ pageParam }) => getTopicPage(database, { slug, subtopicId }, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: concatenatePages,
  });
}

function listFilteredTopics(executor: SqlExecutor, { searchText, letter }: TopicFilter): Promise<TopicSummary[]> {
  if (searchText !== '') return searchTopics(executor, searchText);
  return letter === null ? listThemes(executor) : listTopicsByLetter(executor, letter);
}

function concatenatePages({ pages }: InfiniteData<TopicPage>): TopicItem[] {
  return pages.flatMap((page) => page.items);
}
