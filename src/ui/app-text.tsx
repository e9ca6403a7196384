import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from './theme';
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
  const colors = useColors();
  const colorName = color ?? VARIANT_COLORS[variant] ?? 'text';
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : undefined}
      style={[TYPOGRAPHY[variant], { color: colors[colorName] }, style]}
      {...textProps}
    />
  );
}
