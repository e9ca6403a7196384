import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from './theme';
import { FONTS } from './tokens';
import { splitTextSegments, type StyledText } from '../domain/text-segments';
import type { TextRange } from '../domain/verse';

interface VerseSpansProps {
  verse: StyledText;
  matchRanges?: readonly TextRange[];
  /** The part of the text to show: a poetry line or a snippet. */
  visibleRange?: TextRange;
}

/** Verse text with its italics and search matches. It must be inside a serif `AppText`. */
export function VerseSpans({ verse, matchRanges, visibleRange }: VerseSpansProps): ReactNode {
  const styles = useStyles();
  return splitTextSegments(verse, matchRanges, visibleRange).map(({ start, text, isItalic, isMatch }) => {
    if (!isItalic && !isMatch) return text;
    return (
      <Text key={start} style={isMatch ? styles.match : styles.italic}>
        {text}
      </Text>
    );
  });
}

const useStyles = createStylesHook((colors) => ({
  italic: { fontFamily: FONTS.serifItalic },
  match: { fontFamily: FONTS.serifSemiBold, backgroundColor: colors.searchMatch },
}));
