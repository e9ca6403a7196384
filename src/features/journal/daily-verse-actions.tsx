import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAddFavorites, useFavoriteVerseIds, useRemoveFavorites } from '../../data/favorites/favorite-queries';
import { buildStudyCardPath, buildVersePath } from '../../domain/routes';
import { BUNDLED_TRANSLATION_ID, type Verse } from '../../domain/verse';
import { getSingleVerseRange } from '../../domain/verse-id';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { COLORS, MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useNarrowLayout } from '../../ui/use-narrow-layout';
import { useSpeechPlayback } from '../speech';

/** The row width at which "Read in context" fits on one line. */
const MIN_FULL_LABEL_ROW_WIDTH = 280;

export function DailyVerseActions({ verse }: { verse: Verse }): ReactElement {
  const playback = useSpeechPlayback([verse]);
  const { data: favoriteVerseIds = [] } = useFavoriteVerseIds(getSingleVerseRange(verse.id));
  const { mutate: addFavorites } = useAddFavorites();
  const { mutate: removeFavorites } = useRemoveFavorites();
  const { isNarrow, onLayout } = useNarrowLayout(MIN_FULL_LABEL_ROW_WIDTH);
  const isPlaying = playback.status === 'playing';
  const isFavorite = favoriteVerseIds.includes(verse.id);

  function togglePlayback(): void {
    if (isPlaying) playback.stopPlayback();
    else playback.playFromVerse(verse.id);
  }

  function toggleFavorite(): void {
    if (isFavorite) removeFavorites([verse.id]);
    else addFavorites([{ verseId: verse.id, source: 'reflection', createdAt: Date.now() }]);
  }

  const iconButtonProps = { color: 'onAccent', iconSize: 20, style: styles.iconButton } as const;
  return (
    <View onLayout={onLayout} style={styles.row}>
      <IconButton
        {...iconButtonProps}
        icon={isPlaying ? Square : Play}
        isFilled={isPlaying}
        label={isPlaying ? 'Stop listening' : 'Listen'}
        onPress={togglePlayback}
      />
      <IconButton
        {...iconButtonProps}
        icon={Heart}
        isFilled={isFavorite}
        label={isFavorite ? 'Unsave verse' : 'Save verse'}
        onPress={toggleFavorite}
      />
      <IconButton
        {...iconButtonProps}
        icon={Share}
        label="Share verse"
        onPress={() => router.navigate(buildStudyCardPath([verse.id], BUNDLED_TRANSLATION_ID))}
      />
      <Touchable
        aria-label="Read in context"
        onPress={() => router.navigate(buildVersePath(verse.id))}
        style={styles.contextButton}
      >
        <AppText variant="reference" color="text" maxFontSizeMultiplier={1.2} style={styles.contextLabel}>
          {isNarrow ? 'In context' : 'Read in context'}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  iconButton: { backgroundColor: 'rgba(255, 255, 255, 0.18)' },
  contextButton: {
    flex: 1,
    maxWidth: 142,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginLeft: 'auto',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.light.surface,
  },
  contextLabel: { lineHeight: 16, textAlign: 'center' },
});
