import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from './theme';
import { RADII } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
