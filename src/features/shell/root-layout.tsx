import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useRestartNotice } from './database-recovery';
import { RecoveryBoundary } from './recovery-boundary';
import { useReaderPreload } from './use-reader-preload';
import { OverlayHost } from '../../ui/overlay-host';
import { useAppColorScheme } from '../../ui/theme';
import { COLORS, type ColorScheme } from '../../ui/tokens';
import { useReminderSync } from '../reminder';
import { useWidgetSync } from '../widgets';

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

function renderScreenBoundary({ children }: PropsWithChildren): ReactElement {
  return <RecoveryBoundary hasBackButton>{children}</RecoveryBoundary>;
}

/** A separate component, so that its state changes do not re-render the navigator. */
function DeviceSync(): null {
  useReminderSync();
  useWidgetSync();
  useRestartNotice();
  return null;
}

export function RootLayout(): ReactElement {
  const colorScheme = useAppColorScheme();
  const isMotionReduced = useReducedMotion();
  useReaderPreload();
  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <OverlayHost>
        {/* No screen uses a native modal presentation: on iOS it would cover sheets, dialogs and toasts. */}
        <Stack
          screenLayout={renderScreenBoundary}
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        />
      </OverlayHost>
      <DeviceSync />
    </ThemeProvider>
  );
}
