import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type ColorScheme, type ThemeColors } from './tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

export const ColorSchemeProvider = ColorSchemeContext.Provider;

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return COLORS[useAppColorScheme()];
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useAppColorScheme()];
  };
}
