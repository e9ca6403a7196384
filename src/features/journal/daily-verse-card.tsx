import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyVerseActions } from './daily-verse-actions';
import { useVerses } from '../../data/verses/verse-queries';
import { getDailyVerseId } from '../../domain/daily-verse/daily-verse';
import { formatVerseReference } from '../../domain/reference-format';
import type { Verse } from '../../domain/verse';
import { AppText } from '../../ui/app-text';
import { LandscapeArt, SCENERY_ASPECT_RATIO } from '../../ui/landscape-art';
import { ColorSchemeProvider } from '../../ui/theme';
import { ART_BACKGROUNDS, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useWideLayout } from '../../ui/use-wide-layout';
import { VerseSpans } from '../../ui/verse-spans';

const [DAWN_BACKGROUND] = ART_BACKGROUNDS;
const ART_ASPECT_RATIO = 350 / 322;
/** The part of the height of the scenery that the hills and the disc occupy. Text stays above it. */
const HORIZON_FRACTION = 0.88;
/** A longer verse is set in smaller type, so that the card fits on a small phone. */
const MAX_LARGE_TEXT_LENGTH = 125;

interface DailyVerseCardProps {
  /** YYYY-MM-DD */
  date: string;
  onTextPress?: () => void;
}

export function DailyVerseCard({ date, onTextPress }: DailyVerseCardProps): ReactElement {
  const { data: verses } = useVerses([getDailyVerseId(date)]);
  const verse = verses?.[0];
  return (
    // The art is the same in both color schemes, so the text and buttons on it are too.
    <ColorSchemeProvider value="light">
      <View style={styles.card}>
        <View style={styles.art}>
          <LandscapeArt background={DAWN_BACKGROUND} />
        </View>
        {verse && onTextPress && (
          <Touchable onPress={onTextPress}>
            <DailyVerseText verse={verse} />
          </Touchable>
        )}
        {verse && !onTextPress && <DailyVerseText verse={verse} />}
        <View style={styles.footer}>{verse && <DailyVerseActions verse={verse} />}</View>
      </View>
    </ColorSchemeProvider>
  );
}

function DailyVerseText({ verse }: { verse: Verse }): ReactElement {
  const { isWide, onLayout } = useWideLayout();
  const phoneTextStyle = verse.text.length > MAX_LARGE_TEXT_LENGTH ? styles.smallText : styles.largeText;
  return (
    <View onLayout={onLayout} style={styles.content}>
      <AppText variant="sectionLabel" color="onAccent" style={styles.label}>
        Daily Reflection
      </AppText>
      <AppText
        variant="verse"
        color="onAccent"
        maxFontSizeMultiplier={1.6}
        style={isWide ? styles.tabletText : phoneTextStyle}
      >
        <VerseSpans verse={verse} />
      </AppText>
      <AppText variant="reference" color="onAccent">
        {formatVerseReference(verse.id)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 290,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: RADII.art,
    backgroundColor: DAWN_BACKGROUND.gradientColors[0],
  },
  // The art does not stretch with the card. A stretched gradient would put its light end behind the white text.
  art: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: ART_ASPECT_RATIO },
  content: { gap: 8, paddingHorizontal: 20, paddingTop: 20 },
  label: { marginBottom: 4, opacity: 0.85 },
  tabletText: { fontSize: 31, lineHeight: 44 },
  largeText: { fontSize: 23, lineHeight: 33 },
  smallText: { fontSize: 20, lineHeight: 29 },
  footer: {
    width: '100%',
    aspectRatio: SCENERY_ASPECT_RATIO / HORIZON_FRACTION,
    justifyContent: 'flex-end',
    paddingHorizontal: 20,
    paddingBottom: 16,
  },
});
