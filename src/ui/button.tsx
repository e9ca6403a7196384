import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { useColors } from './theme';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';
import { useIsLargeText } from './use-is-large-text';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentMuted', foreground: 'accent' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'dangerMuted', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
}

export function Button({
  label,
  icon,
  isIconFilled,
  variant = 'primary',
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        isCompact && styles.compact,
        isLargeText && styles.largeText,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} isFilled={isIconFilled} color={foreground} size={isCompact ? 17 : 19} />}
      <AppText
        variant={isCompact ? 'reference' : 'button'}
        color={foreground}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  largeText: { paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
});
