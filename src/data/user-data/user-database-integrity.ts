import { isCorruptionError } from '../../domain/corruption-error';
import type { SqlExecutor } from '../../services/database';

/** The user database opens and migrates, but part of it is corrupt. */
export class IntegrityCheckError extends Error {
  constructor(result: string) {
    super(`integrity_check must return "ok", received "${result}"`);
    this.name = 'IntegrityCheckError';
  }
}

/** Reads every page of the user database, so it runs only after a corruption error. It ignores the Bible file. */
export async function assertUserDatabaseIntegrity(executor: SqlExecutor): Promise<void> {
  const result = await runIntegrityCheck(executor);
  if (result !== 'ok') throw new IntegrityCheckError(result);
}

async function runIntegrityCheck(executor: SqlExecutor): Promise<string> {
  try {
    // quick_check would miss an index that disagrees with its table, which makes a write fail.
    const rows = await executor.selectRows<{ integrity_check: string }>('PRAGMA main.integrity_check(1)');
    return rows.map((row) => row.integrity_check).join('\n');
  } catch (error) {
    // Some damage stops the check itself.
    if (isCorruptionError(error)) return String(error);
    throw error;
  }
}
