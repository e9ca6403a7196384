import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { countAnnotations, listAnnotations } from './annotation-store';
import type { Annotation, AnnotationFilter, AnnotationOrder } from '../../domain/notes/annotation';
import { useServices } from '../../services/services-context';
import { flattenPages, OFFSET_PAGINATION } from '../pagination';
import type { UserTable } from '../user-tables';

const ANNOTATION_TABLES: readonly UserTable[] = ['notes', 'highlights', 'journal_entries'];

export function useAnnotations(filter: AnnotationFilter, order: AnnotationOrder): UseInfiniteQueryResult<Annotation[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['annotations', 'list', filter, order],
    queryFn: ({ pageParam }) => listAnnotations(database, filter, order, pageParam),
    ...OFFSET_PAGINATION,
    select: flattenPages<Annotation>,
    placeholderData: keepPreviousData,
    meta: { readTables: ANNOTATION_TABLES },
  });
}

export function useAnnotationCount(filter: AnnotationFilter): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['annotations', 'count', filter],
    queryFn: () => countAnnotations(database, filter),
    placeholderData: keepPreviousData,
    meta: { readTables: ANNOTATION_TABLES },
  });
}
