import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useReadingPosition } from '../../data/reading-position/reading-position-queries';
import { useVerses } from '../../data/verses/verse-queries';
import { formatVerseReference } from '../../domain/reference-format';
import { buildChapterPath, buildVersePath } from '../../domain/routes';
import { decodeVerseId, encodeVerseId } from '../../domain/verse-id';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';

const FIRST_VERSE_ID = encodeVerseId({ bookId: 1, chapter: 1, verse: 1 });
const EXCERPT_LINE_HEIGHT = 21;

/** Opens the verse that was last in view, or Genesis 1 before any chapter is opened. */
export function ContinueReadingCard(): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const readingPosition = useReadingPosition();
  const verseId = readingPosition ?? FIRST_VERSE_ID;
  const { data: verses } = useVerses([verseId]);
  const label = readingPosition === null ? 'Start reading' : 'Continue reading';
  const reference = formatVerseReference(verseId);
  const location = decodeVerseId(verseId);
  const path = location.verse === 1 ? buildChapterPath(location) : buildVersePath(verseId);

  return (
    <Touchable aria-label={`${label}, ${reference}`} onPress={() => router.navigate(path)} style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="sectionLabel" color="onAccent" style={styles.secondaryLabel}>
          {label}
        </AppText>
        <AppText variant="heading" color="onAccent">
          {reference}
        </AppText>
        <AppText variant="verse" color="onAccent" numberOfLines={1} style={[styles.secondaryLabel, styles.excerpt]}>
          {verses?.[0]?.text}
        </AppText>
      </View>
      {!isLargeText && (
        <View style={styles.arrowCircle}>
          <Icon icon={ArrowRight} color="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginBottom: 16,
    paddingHorizontal: 16,
    paddingVertical: 15,
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
  },
  labels: { flex: 1, gap: 3 },
  secondaryLabel: { opacity: 0.88 },
  excerpt: { minHeight: EXCERPT_LINE_HEIGHT, fontSize: 14, lineHeight: EXCERPT_LINE_HEIGHT },
  arrowCircle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: `${colors.onAccent}2E`,
  },
}));
