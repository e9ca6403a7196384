import { compact } from 'es-toolkit/array/compact';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { VerseFlash } from './verse-flash';
import { VerseGutter } from './verse-gutter';
import { formatOmissionNotice, VerseText } from './verse-text';
import type { HighlightColor } from '../../../domain/annotations';
import type { ChapterVerse } from '../../../domain/verse';
import { AppText } from '../../../ui/app-text';
import { createStylesHook } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { ReaderTypography } from '../text-settings/use-reader-typography';

/** Every prop is a primitive or has a stable identity, so a change to one verse re-renders only its row. */
interface VerseRowProps {
  verse: ChapterVerse;
  translationId: string;
  typography: ReaderTypography;
  highlightColor: HighlightColor | undefined;
  isFavorite: boolean;
  hasNote: boolean;
  isSelected: boolean;
  isSpoken: boolean;
  isFlashed: boolean;
  isInPassage: boolean;
  onPress: (verseId: number) => void;
  onLongPress: (verseId: number) => void;
}

/** Delays the pressed state, so that the text does not dim at the start of every scroll gesture. */
const PRESS_DELAY_MS = 120;
const VERTICAL_PADDING = 5;

export const VerseRow = memo(function VerseRow(props: VerseRowProps): ReactElement {
  const { verse, translationId, typography, highlightColor, isFavorite, hasNote, isSelected } = props;
  const { isSpoken, isFlashed, isInPassage, onPress, onLongPress } = props;
  const styles = useStyles();
  const followsParagraph = verse.startsParagraph && verse.verseNumber > 1;
  return (
    <View style={followsParagraph && { paddingTop: Math.round(typography.lineHeight / 2) }}>
      {verse.heading !== null && (
        <AppText role="heading" variant="sectionLabel" color="verseNumber" style={styles.heading}>
          {verse.heading}
        </AppText>
      )}
      <View testID={`verse-${verse.verseNumber}`} style={[styles.verse, isSpoken && styles.spoken]}>
        {isFlashed && <VerseFlash />}
        <VerseGutter verse={verse} typography={typography} isFavorite={isFavorite} hasNote={hasNote} />
        <Touchable
          aria-label={formatAccessibilityLabel(props)}
          unstable_pressDelay={PRESS_DELAY_MS}
          onPress={() => onPress(verse.id)}
          onLongPress={() => onLongPress(verse.id)}
          style={styles.text}
        >
          <VerseText
            verse={verse}
            translationId={translationId}
            typography={typography}
            highlightColor={highlightColor}
            isSelected={isSelected}
          />
        </Touchable>
      </View>
      {isInPassage && <View style={styles.passageMarker} />}
    </View>
  );
});

/** Formats "Verse 35, selected, highlighted green: Jesus wept." */
function formatAccessibilityLabel(props: VerseRowProps): string {
  const { verse, translationId, highlightColor, isFavorite, isSelected, isSpoken, isInPassage } = props;
  const descriptions = compact([
    `Verse ${verse.verseNumber}`,
    isSelected && 'selected',
    highlightColor && `highlighted ${highlightColor}`,
    isFavorite && 'saved',
    isInPassage && 'in this passage',
    isSpoken && 'being read aloud',
  ]);
  return `${descriptions.join(', ')}: ${verse.isOmitted ? formatOmissionNotice(translationId) : verse.text}`;
}

const useStyles = createStylesHook((colors) => ({
  heading: { paddingVertical: 8, letterSpacing: 1.6, textAlign: 'center' },
  verse: { flexDirection: 'row', paddingVertical: VERTICAL_PADDING },
  spoken: { backgroundColor: colors.accentMuted },
  // The negative margin extends the touch target over the row's padding.
  text: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -VERTICAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    paddingRight: SCREEN_MARGIN,
  },
  passageMarker: { position: 'absolute', top: 0, bottom: 0, left: 4, width: 3, backgroundColor: colors.accent },
}));
