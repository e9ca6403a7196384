import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  countFavorites,
  deleteFavorites,
  insertFavorites,
  listFavoriteVerseIds,
  listSavedVerses,
  type SavedVerse,
} from './favorite-store';
import type { Favorite } from '../../domain/annotations';
import type { VerseRange } from '../../domain/verse-id';
import { useServices } from '../../services/services-context';
import { flattenPages, OFFSET_PAGINATION } from '../pagination';

export function useFavoriteVerseIds(range: VerseRange): UseQueryResult<number[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['favorites', 'range', range],
    queryFn: () => listFavoriteVerseIds(database, range),
    meta: { readTables: ['favorites'] },
  });
}

export function useSavedVerses(): UseInfiniteQueryResult<SavedVerse[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['favorites', 'list'],
    queryFn: ({ pageParam }) => listSavedVerses(database, pageParam),
    ...OFFSET_PAGINATION,
    select: flattenPages<SavedVerse>,
    meta: { readTables: ['favorites'] },
  });
}

export function useFavoriteCount(): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['favorites', 'count'],
    queryFn: () => countFavorites(database),
    meta: { readTables: ['favorites'] },
  });
}

export function useAddFavorites(): UseMutationResult<void, Error, readonly Favorite[]> {
  const { database, haptics } = useServices();
  return useMutation({
    mutationFn: (favorites) => insertFavorites(database, favorites),
    onSuccess: () => haptics.playLightImpact(),
    meta: { writtenTables: ['favorites'], failureSummary: 'Couldn’t save the verse.' },
  });
}

export function useRemoveFavorites(): UseMutationResult<void, Error, readonly number[]> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (verseIds) => deleteFavorites(database, verseIds),
    meta: { writtenTables: ['favorites'], failureSummary: 'Couldn’t remove the verse.' },
  });
}
