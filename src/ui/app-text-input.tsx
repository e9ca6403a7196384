import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useColors } from './theme';
import { FONTS } from './tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the theme's colors. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      // Android draws the selection opaque unless the color has an alpha channel.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}55` : colors.accent}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.sans,
    fontSize: 17,
    color: colors.text,
  },
}));
