import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { countAnnotations, getAnnotationPage, type AnnotationPage } from './annotation-store';
import type { AnnotationFilter, AnnotationOrder } from '../../domain/notes/annotation';
import { useServices } from '../../services/services-context';
import { OFFSET_PAGINATION } from '../pagination';
import type { UserTable } from '../user-tables';

const ANNOTATION_TABLES: readonly UserTable[] = ['notes', 'highlights', 'journal_entries'];

export function useAnnotations(
  filter: AnnotationFilter,
  order: AnnotationOrder,
): UseInfiniteQueryResult<AnnotationPage> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['annotations', 'list', filter, order],
    queryFn: ({ pageParam }) => getAnnotationPage(database, filter, order, pageParam),
    initialPageParam: OFFSET_PAGINATION.initialPageParam,
    getNextPageParam: (lastPage, pages) => OFFSET_PAGINATION.getNextPageParam(lastPage.annotations, pages),
    select: joinPages,
    placeholderData: keepPreviousData,
    meta: { readTables: ANNOTATION_TABLES },
  });
}

export function useAnnotationCount(): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['annotations', 'count'],
    queryFn: () => countAnnotations(database),
    meta: { readTables: ANNOTATION_TABLES },
  });
}

function joinPages({ pages }: { pages: AnnotationPage[] }): AnnotationPage {
  return { annotations: pages.flatMap((page) => page.annotations), matchCount: pages[0]?.matchCount ?? 0 };
}
