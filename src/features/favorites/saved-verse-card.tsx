import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SavedVerse } from '../../data/favorites/favorite-store';
import { formatRelativeDate } from '../../domain/local-date';
import { OMITTED_VERSE_EXPLANATION } from '../../domain/omitted-verses';
import { formatVerseReference } from '../../domain/reference-format';
import { buildVersePath } from '../../domain/routes';
import { AppText } from '../../ui/app-text';
import { SwipeableCard } from '../../ui/swipeable-card';
import { VerseSpans } from '../../ui/verse-spans';

interface SavedVerseCardProps extends SavedVerse {
  currentDate: string;
  onRemove: () => void;
}

export function SavedVerseCard({ favorite, verse, currentDate, onRemove }: SavedVerseCardProps): ReactElement {
  const reference = formatVerseReference(favorite.verseId);
  const savedDate = formatRelativeDate(favorite.createdAt, currentDate);
  return (
    <SwipeableCard
      itemName={reference}
      onPress={() => router.push(buildVersePath(favorite.verseId))}
      onRemove={onRemove}
    >
      <View style={styles.header}>
        <AppText variant="reference">{reference}</AppText>
        <AppText variant="caption">
          {favorite.source === 'reflection' ? `${savedDate} · Daily Reflection` : savedDate}
        </AppText>
      </View>
      {verse ? (
        <AppText variant="verse">
          <VerseSpans verse={verse} />
        </AppText>
      ) : (
        <AppText variant="secondary">{OMITTED_VERSE_EXPLANATION}</AppText>
      )}
    </SwipeableCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 4,
  },
});
