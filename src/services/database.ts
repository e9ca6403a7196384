import { Mutex } from 'async-mutex';

import { createChangeEmitter } from './change-emitter';
import type { Unsubscribe } from './subscription';
import { isCorruptionError } from '../domain/corruption-error';

export type SqlValue = string | number | null;

export interface StatementResult {
  changedRowCount: number;
}

/** Each call is one asynchronous native call on a phone: batch rows with `json_each`, and never query in a loop. */
export interface SqlExecutor {
  /** `Row` must describe the selected columns. A BLOB column arrives as a `Uint8Array`. */
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  executeStatement(sql: string, parameters?: readonly SqlValue[]): Promise<StatementResult>;
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
}

/** One open SQLite connection: `user.db` as `main`, with the Bible file attached as `bible`. */
export interface SqliteDriver extends SqlExecutor {
  closeConnection(): Promise<void>;
}

export interface Database extends SqliteDriver {
  /**
   * Holds the statement queue until `callback` settles, then commits or rolls back.
   * `callback` must use its `transaction` argument: a call on the `Database` would wait on the held queue forever.
   */
  runInTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` whenever a statement fails with a corruption error. The statement still rejects. */
  addCorruptionListener(listener: () => void): Unsubscribe;
}

/** Wraps `driver` in a first-in, first-out statement queue, so no unrelated statement joins a transaction. */
export function createDatabase(driver: SqliteDriver): Database {
  const mutex = new Mutex();
  const corruptionEmitter = createChangeEmitter();

  async function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await mutex.runExclusive(operation);
    } catch (error) {
      if (isCorruptionError(error)) corruptionEmitter.emitChange();
      throw error;
    }
  }

  return {
    selectRows: (sql, parameters) => enqueueOperation(() => driver.selectRows(sql, parameters)),
    executeStatement: (sql, parameters) => enqueueOperation(() => driver.executeStatement(sql, parameters)),
    executeScript: (sql) => enqueueOperation(() => driver.executeScript(sql)),
    closeConnection: () => enqueueOperation(() => driver.closeConnection()),
    runInTransaction: (callback) => enqueueOperation(() => executeTransaction(driver, callback)),
    addCorruptionListener: corruptionEmitter.addChangeListener,
  };
}

async function executeTransaction<Result>(
  driver: SqliteDriver,
  callback: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await driver.executeScript('BEGIN');
  try {
    const result = await callback(driver);
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite can roll back by itself after SQLITE_FULL or SQLITE_IOERR. ROLLBACK then fails, and must not hide `error`.
    await Promise.allSettled([driver.executeScript('ROLLBACK')]);
    throw error;
  }
}
