import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  findTopicForQuery,
  listFeaturedThemes,
  listThemes,
  listTopicsByLetter,
  searchTopics,
} from './topic-index-store';
import { getTopic, getTopicPage, type TopicPage } from './topic-store';
import type { Topic, TopicItem, TopicLocation, TopicSummary } from '../../domain/topics/topic';
import { useServices } from '../../services/services-context';

export interface TopicFilter {
  /** Overrides `letter` unless it is empty. */
  searchText: string;
  /** Null selects the themes. */
  letter: string | null;
}

/** Keeps the previous list while the next one loads. */
export function useTopicList({ searchText, letter }: TopicFilter): UseQueryResult<TopicSummary[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'topic-list', searchText, letter],
    queryFn: () => {
      if (searchText !== '') return searchTopics(database, searchText);
      return letter === null ? listThemes(database) : listTopicsByLetter(database, letter);
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useFeaturedThemes(): UseQueryResult<TopicSummary[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'featured-themes'],
    queryFn: () => listFeaturedThemes(database),
    staleTime: Infinity,
  });
}

/** Keeps the previous topic while the next one loads. */
export function useTopicForQuery(query: string): UseQueryResult<TopicSummary | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['bible', 'topic-for-query', query],
    queryFn: () => findTopicForQuery(database, query),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useTopic(slug: string): UseQueryResult<Topic | null> {
  const { database } = useServices();
  return useQuery({ queryKey: ['bible', 'topic', slug], queryFn: () => getTopic(database, slug), staleTime: Infinity });
}

export function useTopicItems({ slug, subtopicId }: TopicLocation): UseInfiniteQueryResult<TopicItem[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['bible', 'topic-items', slug, subtopicId],
    queryFn: ({ pageParam }) => getTopicPage(database, { slug, subtopicId }, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: concatenatePages,
    staleTime: Infinity,
  });
}

function concatenatePages({ pages }: InfiniteData<TopicPage>): TopicItem[] {
  return pages.flatMap((page) => page.items);
}
