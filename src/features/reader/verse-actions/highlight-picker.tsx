import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetHighlights } from '../../../data/highlights/highlight-queries';
import { HIGHLIGHT_COLORS, type HighlightColor } from '../../../domain/annotations';
import { getPickerSwatch } from '../../../ui/highlight-colors';
import { Icon } from '../../../ui/icon';
import { ColorSchemeProvider, createStylesHook } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

interface HighlightPickerProps {
  verseIds: readonly number[];
  highlightColors: ReadonlyMap<number, HighlightColor>;
}

/** An option is checked only when it applies to every one of `verseIds`. */
export function HighlightPicker({ verseIds, highlightColors }: HighlightPickerProps): ReactElement {
  const styles = useStyles();
  const { mutate: setHighlights } = useSetHighlights();
  return (
    <View role="radiogroup" aria-label="Highlight" style={styles.picker}>
      {HIGHLIGHT_COLORS.map((color) => {
        const { label, backgroundColor } = getPickerSwatch(color);
        const isChecked = verseIds.every((verseId) => highlightColors.get(verseId) === color);
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() => setHighlights({ verseIds, color })}
            style={[styles.option, isChecked && styles.checkedOption]}
          >
            <View style={[styles.swatch, { backgroundColor }]}>
              <ColorSchemeProvider value="light">{isChecked && <Icon icon={Check} />}</ColorSchemeProvider>
            </View>
          </Touchable>
        );
      })}
      <Touchable
        role="radio"
        aria-label="No highlight"
        aria-checked={verseIds.every((verseId) => !highlightColors.has(verseId))}
        onPress={() => setHighlights({ verseIds, color: null })}
        style={styles.option}
      >
        <View style={styles.swatch}>
          <Icon icon={Ban} color="textMuted" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginHorizontal: -4 },
  option: { width: 48, height: 48, padding: 2, borderRadius: RADII.pill, borderWidth: 2, borderColor: colors.surface },
  checkedOption: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: `${colors.text}24`,
  },
}));
