import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { createStylesHook } from './theme';
import { TYPOGRAPHY, type ColorName, type TextVariant } from './tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

const VARIANT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  reference: 'accent',
  secondary: 'textMuted',
  caption: 'textMuted',
  sectionLabel: 'textMuted',
};

/** At a higher scale, one long word, such as "Thessalonians", is wider than a card on a 320 pt screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.3, heading: 1.6, serifRow: 1.6 };

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  const colorName = color ?? VARIANT_COLORS[variant] ?? 'text';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variantStyles[variant], colorStyles[colorName], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const useColorStyles = createStylesHook((colors) => mapValues(colors, (color) => ({ color })));
