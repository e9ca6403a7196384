import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { ActionTile } from './action-tile';
import { useAddFavorites, useRemoveFavorites } from '../../../data/favorites/favorite-queries';

interface FavoriteTileProps {
  verseIds: readonly number[];
  favoriteVerseIds: ReadonlySet<number>;
}

/** Saves each of `verseIds`, or removes them when all are already favorites. */
export function FavoriteTile({ verseIds, favoriteVerseIds }: FavoriteTileProps): ReactElement {
  const { mutate: addFavorites } = useAddFavorites();
  const { mutate: removeFavorites } = useRemoveFavorites();
  const isSaved = verseIds.every((verseId) => favoriteVerseIds.has(verseId));

  function toggleFavorites(): void {
    if (isSaved) {
      removeFavorites(verseIds);
      return;
    }
    const createdAt = Date.now();
    addFavorites(verseIds.map((verseId) => ({ verseId, source: 'reader', createdAt })));
  }

  return (
    <ActionTile
      icon={Heart}
      label={isSaved ? 'Saved' : 'Save'}
      accessibilityHint={isSaved ? 'Removes from Saved Verses' : 'Adds to Saved Verses'}
      isActive={isSaved}
      onPress={toggleFavorites}
    />
  );
}
