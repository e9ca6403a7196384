import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { MIN_TOUCH_SIZE, RADII, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 22,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
