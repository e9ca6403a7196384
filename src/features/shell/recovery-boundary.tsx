import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

interface RecoveryBoundaryProps extends PropsWithChildren {
  hasBackButton?: boolean;
}

/** Catches a render error or a failed query. "Try again" remounts `children` and reruns the failed queries. */
export function RecoveryBoundary({ hasBackButton = false, children }: RecoveryBoundaryProps): ReactElement {
  const { reset: resetFailedQueries } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      onReset={resetFailedQueries}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen>
          {hasBackButton && <ScreenHeader />}
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="This screen couldn’t be shown. Nothing you saved was changed."
          >
            <Button label="Try again" onPress={() => resetErrorBoundary()} />
          </EmptyState>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
