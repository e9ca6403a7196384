import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { HighlightColor } from '../../../domain/annotations';
import { OMITTED_VERSE_EXPLANATION } from '../../../domain/omitted-verses';
import { listPoetryLineRanges } from '../../../domain/poetry-lines';
import { BUNDLED_TRANSLATION_ID, formatTranslationLabel, type ChapterVerse } from '../../../domain/verse';
import { AppText } from '../../../ui/app-text';
import { getHighlightSwatch } from '../../../ui/highlight-colors';
import { createStylesHook, useColors } from '../../../ui/theme';
import { FONTS } from '../../../ui/tokens';
import { VerseSpans } from '../../../ui/verse-spans';
import type { ReaderTypography } from '../text-settings/use-reader-typography';

interface VerseTextProps {
  verse: ChapterVerse;
  typography: ReaderTypography;
  translationId?: string;
  highlightColor?: HighlightColor;
  isSelected?: boolean;
}

const OMISSION_FONT_SCALE = 0.8;

export function formatOmissionNotice(translationId: string): string {
  if (translationId === BUNDLED_TRANSLATION_ID) return OMITTED_VERSE_EXPLANATION;
  return `The ${formatTranslationLabel(translationId)} leaves this verse out.`;
}

/** One paragraph of prose, the lines of a poem with every second line indented, or the notice for an omitted verse. */
export function VerseText({
  verse,
  typography,
  translationId = BUNDLED_TRANSLATION_ID,
  highlightColor,
  isSelected = false,
}: VerseTextProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  // The background of a nested Text follows the words. On the outer Text it would fill the rectangle.
  function decorateText(content: ReactNode): ReactNode {
    if (!highlightColor && !isSelected) return content;
    const backgroundColor = highlightColor && getHighlightSwatch(highlightColor, colors).backgroundColor;
    return <Text style={[styles.decorated, isSelected && styles.selected, { backgroundColor }]}>{content}</Text>;
  }

  if (verse.isOmitted) {
    const fontSize = Math.round(typography.fontSize * OMISSION_FONT_SCALE);
    const lineHeight = Math.round(typography.lineHeight * OMISSION_FONT_SCALE);
    return (
      <AppText color="textMuted" style={[styles.omissionNotice, { fontSize, lineHeight }]}>
        {decorateText(formatOmissionNotice(translationId))}
      </AppText>
    );
  }

  const isPoetry = verse.poetryLineOffsets.length > 0;
  const lineRanges = isPoetry ? listPoetryLineRanges(verse) : [{ start: 0, end: verse.text.length }];
  return lineRanges.map((lineRange, lineIndex) => (
    <AppText key={lineIndex} variant="verse" style={[typography, lineIndex % 2 === 1 && styles.indented]}>
      {decorateText(<VerseSpans verse={verse} visibleRange={lineRange} />)}
    </AppText>
  ));
}

const useStyles = createStylesHook((colors) => ({
  indented: { paddingLeft: 18 },
  omissionNotice: { paddingVertical: 3, fontFamily: FONTS.serifItalic },
  // textMuted has less than 4.5:1 contrast on the highlight colors.
  decorated: { color: colors.text },
  selected: { textDecorationLine: 'underline', textDecorationStyle: 'dotted', textDecorationColor: colors.textMuted },
}));
