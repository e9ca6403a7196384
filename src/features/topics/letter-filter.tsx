import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/chip';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/tokens';
import { useWideLayout } from '../../ui/use-wide-layout';

interface LetterFilterProps {
  /** Null selects the themes. */
  selectedLetter: string | null;
  onSelect: (letter: string | null) => void;
}

/** No topic starts with X. */
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWYZ'];

/** One row that scrolls on a phone. A tablet shows every letter. */
export function LetterFilter({ selectedLetter, onSelect }: LetterFilterProps): ReactElement {
  const { isWide, onLayout } = useWideLayout();
  const chips = [null, ...LETTERS].map((letter) => (
    <Chip
      key={letter ?? 'themes'}
      role="radio"
      aria-checked={letter === selectedLetter}
      label={letter ?? 'Themes'}
      isActive={letter === selectedLetter}
      onPress={() => onSelect(letter)}
      style={letter === null ? styles.themesChip : styles.letterChip}
    />
  ));
  return (
    <View role="radiogroup" aria-label="Topics to list" onLayout={onLayout}>
      {isWide ? (
        <View style={[styles.content, styles.grid]}>{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  themesChip: { flexShrink: 0, marginRight: 3 },
  letterChip: { minWidth: MIN_TOUCH_SIZE, flexShrink: 0, alignItems: 'center', paddingHorizontal: 2 },
});
