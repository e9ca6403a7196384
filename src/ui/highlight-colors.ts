import { match } from 'ts-pattern';

import { COLORS, type ThemeColors } from './tokens';
import type { HighlightColor } from '../domain/annotations';

interface HighlightSwatch {
  label: string;
  backgroundColor: string;
}

export function getHighlightSwatch(highlightColor: HighlightColor, colors: ThemeColors): HighlightSwatch {
  return match(highlightColor)
    .with('yellow', () => ({ label: 'Yellow', backgroundColor: colors.yellow }))
    .with('green', () => ({ label: 'Green', backgroundColor: colors.green }))
    .with('blue', () => ({ label: 'Blue', backgroundColor: colors.blue }))
    .with('pink', () => ({ label: 'Pink', backgroundColor: colors.pink }))
    .with('purple', () => ({ label: 'Purple', backgroundColor: colors.purple }))
    .exhaustive();
}

/** The swatch in a color picker. It is light in both themes, because the dark tints look alike with no text on them. */
export function getPickerSwatch(highlightColor: HighlightColor): HighlightSwatch {
  return getHighlightSwatch(highlightColor, COLORS.light);
}
