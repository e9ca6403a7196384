import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { SavedVerse } from '../../data/favorites/favorite-store';
import { formatRelativeDate } from '../../domain/local-date';
import { formatVerseReference } from '../../domain/reference-format';
import { buildVersePath } from '../../domain/routes';
import { SwipeableCard } from '../../ui/swipeable-card';
import { VerseSummary } from '../../ui/verse-summary';

interface SavedVerseCardProps extends SavedVerse {
  currentDate: string;
  onRemove: () => void;
}

export function SavedVerseCard({ favorite, verse, currentDate, onRemove }: SavedVerseCardProps): ReactElement {
  const reference = formatVerseReference(favorite.verseId);
  const savedDate = formatRelativeDate(favorite.createdAt, currentDate);
  const caption = favorite.source === 'reflection' ? `${savedDate} · Daily Reflection` : savedDate;
  return (
    <SwipeableCard
      itemName={reference}
      onPress={() => router.navigate(buildVersePath(favorite.verseId))}
      onRemove={onRemove}
    >
      <VerseSummary reference={reference} verse={verse} caption={caption} />
    </SwipeableCard>
  );
}
