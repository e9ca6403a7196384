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

/** At a higher scale, one long word of a title is wider than a 320 pt screen. */
const MAX_TITLE_FONT_SCALE = 1.3;

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  const colorName = color ?? VARIANT_COLORS[variant] ?? 'text';
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined}
      style={[variantStyles[variant], colorStyles[colorName], style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const useColorStyles = createStylesHook((colors) => mapValues(colors, (color) => ({ color })));
