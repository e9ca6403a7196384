import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardText } from './card-text';
import { convertPixelsToPoints } from './pixel-conversion';
import { CARD_SIZE, type CardContent } from '../../domain/study-card';
import { LandscapeArt } from '../../ui/landscape-art';
import { RADII, SHADOWS, type ArtBackground } from '../../ui/tokens';

interface CardPreviewProps {
  content: CardContent;
  background: ArtBackground;
  /** Receives the view to capture, which has square corners and no transform of its own. */
  canvasRef: Ref<View>;
}

const CANVAS_WIDTH = convertPixelsToPoints(CARD_SIZE.width);
const CANVAS_HEIGHT = convertPixelsToPoints(CARD_SIZE.height);

/**
 * Lays the card out at `CARD_SIZE` physical pixels on every device, and scales it to fit for display only.
 * Android captures a view at its layout size and then resizes the bitmap, so a smaller layout would blur the image.
 */
export function CardPreview({ content, background, canvasRef }: CardPreviewProps): ReactElement {
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
  const fullWidthScale = availableSize.width / CANVAS_WIDTH;
  const scale = Math.min(fullWidthScale, availableSize.height / CANVAS_HEIGHT);
  const isMeasured = availableSize.width > 0;

  return (
    <View
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
      style={[styles.container, isMeasured && { maxHeight: CANVAS_HEIGHT * fullWidthScale }]}
    >
      <View style={[styles.frame, { width: CANVAS_WIDTH * scale, height: CANVAS_HEIGHT * scale }]}>
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <View
            ref={canvasRef}
            collapsable={false}
            style={[styles.canvas, { backgroundColor: background.gradientColors[0] }]}
          >
            <LandscapeArt background={background} />
            <CardText key={content.caption} content={content} color={background.textColor} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 270, alignItems: 'center' },
  // Absolute, so that the size derived from the container's layout does not affect that layout.
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.art,
    boxShadow: SHADOWS.floating,
  },
  canvas: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT },
});
