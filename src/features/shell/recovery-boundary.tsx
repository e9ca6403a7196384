import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useDatabaseRecovery } from './database-recovery';
import { isCorruptionError } from '../../domain/corruption-error';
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
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Screen>
          {hasBackButton && <ScreenHeader />}
          {isCorruptionError(error) ? <CorruptionState /> : <FailureState onRetry={() => resetErrorBoundary()} />}
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

function FailureState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Something went wrong"
      message="This screen couldn’t be shown. Nothing you saved was changed."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

function CorruptionState(): ReactElement {
  const { checkDatabase } = useDatabaseRecovery();
  return (
    <EmptyState
      icon={TriangleAlert}
      title="This screen can’t be shown"
      message="Some of the data it needs is damaged. Other screens may still work."
    >
      <Button label="See options" onPress={checkDatabase} />
    </EmptyState>
  );
}
