import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Icon } from './icon';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
  trailingIcon?: LucideIcon;
}

export function TextButton({
  label,
  color = 'accent',
  trailingIcon,
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant="reference" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
  },
});
