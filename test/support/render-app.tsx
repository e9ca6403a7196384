import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { advanceTime } from './interactions';
import { createUserDatabasePath, openInstrumentedDatabase } from './test-database';
import { createTestServices, type TestServices } from './test-services';
import { StartupGate, type StartupProps } from '../../src/features/shell';

interface RenderAppOptions {
  initialUrl?: string;
  services?: TestServices;
  /** A local date and time. */
  now?: string;
}

const DEFAULT_NOW = '2027-01-09T09:41:00';

/** Starts the app's real routes through its real startup sequence. */
export async function renderStartup(
  startupProps: Pick<StartupProps, 'createServices'> & Partial<StartupProps>,
  { initialUrl = '/', now = DEFAULT_NOW }: Omit<RenderAppOptions, 'services'> = {},
) {
  const defaultProps = {
    archiveUserDatabase: jest.fn(),
    systemUi: { setAppearance: jest.fn(), setRootBackgroundColor: jest.fn(), hideSplashScreen: jest.fn() },
  };
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <StartupGate {...defaultProps} {...startupProps}>
        {children}
      </StartupGate>
    );
  }
  jest.useFakeTimers({ now: new Date(now) });
  renderRouter('./src/app', { initialUrl, wrapper: Wrapper });
  await advanceTime();
  return defaultProps;
}

export async function renderApp({ services, ...options }: RenderAppOptions = {}) {
  const appServices = services ?? (await createTestServices());
  await renderStartup({ createServices: async () => appServices }, options);
  return appServices;
}

/** Stops the app and starts it again on the same storage, with a new database connection. */
export async function restartApp(services: TestServices, options: Omit<RenderAppOptions, 'services'> = {}) {
  const userDatabasePath = services.userDatabasePath ?? createUserDatabasePath();
  if (services.userDatabasePath === undefined)
    await services.database.executeStatement('VACUUM main INTO ?', [userDatabasePath]);
  screen.unmount();
  await advanceTime();
  await services.database.closeConnection();
  return renderApp({
    ...options,
    services: { ...services, userDatabasePath, ...openInstrumentedDatabase(userDatabasePath) },
  });
}
