import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { convertPixelsToPoints } from './pixel-conversion';
import { CARD_TEXT_AREA, estimateCardFontSize, type CardContent } from '../../domain/study-card';
import { AppText } from '../../ui/app-text';
import { VerseSpans } from '../../ui/verse-spans';

interface CardTextProps {
  content: CardContent;
  color: string;
}

const LINE_SPACING = 1.42;
const FONT_SIZE_STEP_PIXELS = 2;
/** `onLayout` reports a rounded height. */
const ROUNDING_TOLERANCE_POINTS = 1;

/**
 * Starts at an estimated font size, and reduces it while the platform's own text layout overflows the text area.
 * The size never grows, so different `content` needs a different `key`.
 */
export function CardText({ content: { body, caption }, color }: CardTextProps): ReactElement {
  const [fontSizePixels, setFontSizePixels] = useState(() => estimateCardFontSize(body.text.length));
  const fontSize = convertPixelsToPoints(fontSizePixels);

  function reduceFontSizeOnOverflow({ nativeEvent }: LayoutChangeEvent): void {
    const maxHeight = convertPixelsToPoints(CARD_TEXT_AREA.height) + ROUNDING_TOLERANCE_POINTS;
    if (nativeEvent.layout.height > maxHeight) setFontSizePixels(fontSizePixels - FONT_SIZE_STEP_PIXELS);
  }

  return (
    <View testID="card-text" onLayout={reduceFontSizeOnOverflow} style={styles.textArea}>
      <AppText
        variant="verse"
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={[styles.body, { color, fontSize, lineHeight: fontSize * LINE_SPACING }]}
      >
        <VerseSpans verse={body} />
      </AppText>
      <View style={[styles.divider, { backgroundColor: color }]} />
      <AppText variant="sectionLabel" allowFontScaling={false} style={[styles.caption, { color }]}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // An absolute view with no height is measured without a height limit, so overflow enlarges it and cuts no line.
  textArea: {
    position: 'absolute',
    left: convertPixelsToPoints(CARD_TEXT_AREA.left),
    top: convertPixelsToPoints(CARD_TEXT_AREA.top),
    width: convertPixelsToPoints(CARD_TEXT_AREA.width),
    minHeight: convertPixelsToPoints(CARD_TEXT_AREA.height),
    justifyContent: 'center',
    gap: convertPixelsToPoints(38),
  },
  body: { textAlign: 'center' },
  divider: { width: convertPixelsToPoints(96), height: convertPixelsToPoints(3), alignSelf: 'center', opacity: 0.5 },
  caption: {
    fontSize: convertPixelsToPoints(34),
    lineHeight: convertPixelsToPoints(46),
    letterSpacing: convertPixelsToPoints(4),
    textAlign: 'center',
  },
});
