import { match } from 'ts-pattern';

import type { ThemeColors } from './tokens';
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
