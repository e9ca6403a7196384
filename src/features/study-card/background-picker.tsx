import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { LandscapeArt } from '../../ui/landscape-art';
import { createStylesHook } from '../../ui/theme';
import { ART_BACKGROUNDS, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface BackgroundPickerProps {
  /** An index into `ART_BACKGROUNDS`. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const RING_WIDTH = 2;
const RING_GAP = 3;

export function BackgroundPicker({ selectedIndex, onSelect }: BackgroundPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Background" style={styles.row}>
      {ART_BACKGROUNDS.map((background, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={background.name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.thumbnail}>
                <LandscapeArt background={background} />
              </View>
            </View>
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {background.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The negative margin aligns the outer thumbnails, not their rings, with the screen margin.
  row: {
    flexDirection: 'row',
    gap: 4,
    marginHorizontal: -(RING_WIDTH + RING_GAP),
    marginTop: -(RING_WIDTH + RING_GAP),
  },
  option: { flex: 1, gap: 4 },
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.field + RING_WIDTH + RING_GAP,
  },
  selectedRing: { borderColor: colors.accent },
  thumbnail: { aspectRatio: 1, overflow: 'hidden', borderRadius: RADII.field },
  label: { textAlign: 'center' },
}));
