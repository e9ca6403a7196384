import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { AppearancePreference } from '../../domain/settings';
import type { SystemUi } from '../../services/system-ui';
import { ColorSchemeProvider } from '../../ui/theme';
import { COLORS } from '../../ui/tokens';

interface ThemeRootProps extends PropsWithChildren {
  appearance: AppearancePreference;
  systemUi: SystemUi;
}

/** Applies `appearance` to the app and the system bars, and hides the splash screen after the first themed render. */
export function ThemeRoot({ appearance, systemUi, children }: ThemeRootProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [appearance, systemUi]);
  useEffect(() => {
    systemUi.setRootBackgroundColor(COLORS[colorScheme].background);
  }, [colorScheme, systemUi]);
  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  return (
    <ColorSchemeProvider value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeProvider>
  );
}
