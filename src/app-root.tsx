import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { StartupGate, type StartupProps } from './features/shell';

const routeContext = require.context('./app', true, /\.tsx?$/);

export function AppRoot(startupProps: StartupProps): ReactElement {
  return (
    <StartupGate {...startupProps}>
      <ExpoRoot context={routeContext} />
    </StartupGate>
  );
}
