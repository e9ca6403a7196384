import { once } from 'es-toolkit/function/once';
import { createContext, useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { StartupMode } from './startup';
import type { Database } from '../../services/database';

interface DatabaseRecovery {
  /** True after the user chose to keep using a damaged database. */
  isCorruptionIgnored: boolean;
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
  useEffect(() => {
    // In the other modes the check has already run, and repeating it on each error would be a restart loop.
    if (mode === 'normal') return database.addCorruptionListener(checkDatabase);
  }, [checkDatabase, database, mode]);

  return (
    <DatabaseRecoveryContext.Provider value={{ isCorruptionIgnored: mode === 'ignoreCorruption', checkDatabase }}>
      {children}
    </DatabaseRecoveryContext.Provider>
  );
}

export function useDatabaseRecovery(): DatabaseRecovery {
  const recovery = useContext(DatabaseRecoveryContext);
  if (!recovery) throw new Error('useDatabaseRecovery must be called inside DatabaseRecoveryProvider');
  return recovery;
}
