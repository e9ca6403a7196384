import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RecoveryBoundary } from './recovery-boundary';
import { ThemeRoot } from './theme-root';
import { createQueryClient } from '../../data/query-client';
import { useSetting } from '../../data/settings/settings-queries';
import type { Services } from '../../services/services';
import { ServicesProvider } from '../../services/services-context';
import type { SystemUi } from '../../services/system-ui';
import { ToastProvider, useShowToast } from '../../ui/toast';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  systemUi: SystemUi;
}

export function AppProviders({ services, systemUi, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesProvider value={services}>
      <StoredTheme systemUi={systemUi}>
        <KeyboardProvider>
          <ToastProvider>
            <QueryProvider>
              <RecoveryBoundary>{children}</RecoveryBoundary>
            </QueryProvider>
          </ToastProvider>
        </KeyboardProvider>
      </StoredTheme>
    </ServicesProvider>
  );
}

function StoredTheme({ systemUi, children }: PropsWithChildren<{ systemUi: SystemUi }>): ReactElement {
  const appearance = useSetting('appearance');
  return (
    <ThemeRoot appearance={appearance} systemUi={systemUi}>
      {children}
    </ThemeRoot>
  );
}

function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const showToast = useShowToast();
  const [queryClient] = useState(() => createQueryClient((message) => showToast({ message })));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
