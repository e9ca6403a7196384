import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './app-providers';
import { DatabaseRecoveryProvider } from './database-recovery';
import { startApp, type StartupMode } from './startup';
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
  | { status: 'pending' }
  | { status: 'ready'; services: Services; mode: StartupMode }
  | { status: 'failed'; error: unknown };

/** `prerequisite` runs first, and its rejection is a startup failure. */
async function settleStartup(
  createServices: StartupProps['createServices'],
  mode: StartupMode,
  prerequisite?: () => Promise<void>,
): Promise<StartupState> {
  try {
    await prerequisite?.();
    return { status: 'ready', services: await startApp(createServices, mode), mode };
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
  const [startup, setStartup] = useState(() => settleStartup(createServices, 'normal'));
  const [state, setState] = useState<StartupState>({ status: 'pending' });
  useEffect(() => {
    void startup.then(setState);
  }, [startup]);

  function restartApp(mode: StartupMode, prerequisite?: () => Promise<void>): void {
    setState({ status: 'pending' });
    setStartup(settleStartup(createServices, mode, prerequisite));
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {state.status === 'ready' && (
          <DatabaseRecoveryProvider
            database={state.services.database}
            mode={state.mode}
            onCheck={() => restartApp('checkIntegrity', state.services.database.closeConnection)}
          >
            <AppProviders services={state.services} systemUi={systemUi}>
              {children}
            </AppProviders>
          </DatabaseRecoveryProvider>
        )}
        {state.status === 'failed' && (
          <ThemeRoot appearance="system" systemUi={systemUi}>
            <StartupFailureScreen
              error={state.error}
              onRetry={() => restartApp('normal')}
              onIgnoreCorruption={() => restartApp('ignoreCorruption')}
              onArchiveDatabase={() => restartApp('normal', archiveUserDatabase)}
            />
          </ThemeRoot>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
