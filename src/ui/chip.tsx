import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { createStylesHook } from './theme';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, type TextVariant } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends TouchableProps {
  label: string;
  labelVariant?: TextVariant;
  trailingIcon?: LucideIcon;
  isActive?: boolean;
}

/** An outlined pill, 38 pt high inside a 44 pt touch target. */
export function Chip({
  label,
  labelVariant = 'control',
  trailingIcon,
  isActive = false,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'text';
  return (
    <Touchable style={[styles.touchTarget, style]} {...touchableProps}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        <AppText
          variant={labelVariant}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activePill: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  label: { flexShrink: 1 },
}));
