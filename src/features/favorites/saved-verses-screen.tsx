import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { SavedVerseCard } from './saved-verse-card';
import { useAddFavorites, useRemoveFavorites, useSavedVerses } from '../../data/favorites/favorite-queries';
import type { Favorite } from '../../domain/annotations';
import { formatVerseReference } from '../../domain/reference-format';
import { useCurrentDate } from '../../services/use-current-date';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useContentPadding } from '../../ui/screen-scroll-view';
import { useShowToast } from '../../ui/toast';

export function SavedVersesScreen(): ReactElement {
  const { data: savedVerses, fetchNextPage } = useSavedVerses();
  const { mutate: addFavorites } = useAddFavorites();
  const { mutate: removeFavorites } = useRemoveFavorites();
  const currentDate = useCurrentDate();
  const contentPadding = useContentPadding();
  const showToast = useShowToast();

  function removeWithUndo(favorite: Favorite): void {
    removeFavorites([favorite.verseId], {
      onSuccess: () =>
        showToast({
          message: `Removed ${formatVerseReference(favorite.verseId)}`,
          action: { label: 'Undo', onPress: () => addFavorites([favorite]) },
        }),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Saved Verses" />
      {savedVerses?.length === 0 ? (
        <EmptyState icon={Heart} title="Nothing saved yet" message="Tap the heart on any verse to save it.">
          <Button variant="secondary" label="Open the Library" onPress={() => router.dismissTo('/library')} />
        </EmptyState>
      ) : (
        <FlashList
          data={savedVerses}
          keyExtractor={({ favorite }) => String(favorite.verseId)}
          renderItem={({ item }) => (
            <SavedVerseCard {...item} currentDate={currentDate} onRemove={() => removeWithUndo(item.favorite)} />
          )}
          onEndReached={() => fetchNextPage({ cancelRefetch: false })}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      )}
    </Screen>
  );
}
