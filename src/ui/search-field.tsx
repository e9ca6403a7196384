import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { createStylesHook } from './theme';
import { MAX_CONTROL_FONT_SCALE, RADII } from './tokens';

interface SearchFieldProps extends AppTextInputProps {
  /** The accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={19}
          color="textMuted"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, marginLeft: 10, marginRight: 4 },
}));
