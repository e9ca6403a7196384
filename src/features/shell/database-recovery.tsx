import { once } from 'es-toolkit/function/once';
import { createContext, useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { StartupMode } from './startup';
import type { Database } from '../../services/database';
import { useShowToast } from '../../ui/toast';

interface DatabaseRecovery {
  mode: StartupMode;
  /** True when the app is running on a database that is known to be damaged. */
  isCorrupt: boolean;
  /** Restarts the app, which replaces a damaged Bible file or offers to archive a damaged user database. */
  checkDatabase: () => void;
}

interface DatabaseRecoveryProviderProps extends PropsWithChildren {
  database: Database;
  mode: StartupMode;
  /** Must unmount this provider. */
  onCheck: () => void;
}

const DatabaseRecoveryContext = createContext<DatabaseRecovery | null>(null);

export function DatabaseRecoveryProvider({
  database,
  mode,
  onCheck,
  children,
}: DatabaseRecoveryProviderProps): ReactElement {
  // Several queued statements can fail before the next render, and each restart would open a connection.
  const [checkDatabase] = useState(() => once(onCheck));
  const [isCorrupt, setIsCorrupt] = useState(mode === 'ignoreCorruption');
  useEffect(() => {
    // In the other modes the check has already run, and repeating it on each error would be a restart loop.
    return database.addCorruptionListener(mode === 'normal' ? checkDatabase : () => setIsCorrupt(true));
  }, [checkDatabase, database, mode]);

  return (
    <DatabaseRecoveryContext.Provider value={{ mode, isCorrupt, checkDatabase }}>
      {children}
    </DatabaseRecoveryContext.Provider>
  );
}

export function useDatabaseRecovery(): DatabaseRecovery {
  const recovery = useContext(DatabaseRecoveryContext);
  if (!recovery) throw new Error('useDatabaseRecovery must be called inside DatabaseRecoveryProvider');
  return recovery;
}

/** Explains a restart that ended without the failure screen. On a phone, it also returns to the launch screen. */
export function useRestartNotice(): void {
  const { mode } = useDatabaseRecovery();
  const showToast = useShowToast();
  useEffect(() => {
    if (mode === 'checkIntegrity') showToast({ message: 'The app restarted to check its data. Your notes are fine.' });
  }, [mode, showToast]);
}
