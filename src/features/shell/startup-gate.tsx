import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './app-providers';
import { startApp } from './startup';
import { StartupFailureScreen } from './startup-failure-screen';
import { ThemeRoot } from './theme-root';
import type { Services } from '../../services/services';
import type { SystemUi } from '../../services/system-ui';

export interface StartupProps {
  createServices: () => Promise<Services>;
  /** Renames the user database, so that the next start creates an empty one. Called only with the user's consent. */
  archiveUserDatabase: () => Promise<void>;
  systemUi: SystemUi;
}

type StartupState =
  { status: 'pending' } | { status: 'ready'; services: Services } | { status: 'failed'; error: unknown };

async function settleStartup(startup: Promise<Services>): Promise<StartupState> {
  try {
    return { status: 'ready', services: await startup };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Renders `children` once the services are ready. Until then, the native splash screen covers the empty view. */
export function StartupGate({
  createServices,
  archiveUserDatabase,
  systemUi,
  children,
}: PropsWithChildren<StartupProps>): ReactElement {
  // Fast Refresh reruns effects and keeps state, so the promise is state and the database opens once.
  // Unmounting leaves the connection open, because an editor saves its text as it unmounts.
  const [startup, setStartup] = useState(() => settleStartup(startApp(createServices)));
  const [state, setState] = useState<StartupState>({ status: 'pending' });
  useEffect(() => {
    void startup.then(setState);
  }, [startup]);

  function trackRestart(restart: Promise<Services>): void {
    setState({ status: 'pending' });
    setStartup(settleStartup(restart));
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {state.status === 'ready' && (
          <AppProviders services={state.services} systemUi={systemUi}>
            {children}
          </AppProviders>
        )}
        {state.status === 'failed' && (
          <ThemeRoot appearance="system" systemUi={systemUi}>
            <StartupFailureScreen
              error={state.error}
              onRetry={() => trackRestart(startApp(createServices))}
              onArchiveDatabase={() => trackRestart(archiveUserDatabase().then(() => startApp(createServices)))}
            />
          </ThemeRoot>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
