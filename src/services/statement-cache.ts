import type { SqlExecutor, SqlValue } from './database';

export interface PreparedStatement {
  /** Reads every row, so that the statement holds no lock afterward. */
  selectRows(parameters: readonly SqlValue[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

export interface StatementCache extends Pick<SqlExecutor, 'selectRows'> {
  /** SQLite refuses to close a connection that has a prepared statement. */
  finalizeStatements(): Promise<void>;
}

export const MAX_CACHED_STATEMENT_COUNT = 64;

/** Reuses the statement of each SQL text. On a phone, preparing and finalizing are two of a query's five native calls. */
export function createStatementCache(prepareStatement: (sql: string) => Promise<PreparedStatement>): StatementCache {
  // A running statement is absent, so concurrent queries never share one. The least recently used comes first.
  const idleStatements = new Map<string, PreparedStatement>();

  function removeStatement(sql: string): PreparedStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function storeStatement(sql: string, statement: PreparedStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalize();
    idleStatements.set(sql, statement);
    const [oldestSql = sql] = idleStatements.keys();
    if (idleStatements.size > MAX_CACHED_STATEMENT_COUNT) await removeStatement(oldestSql)?.finalize();
  }

  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = removeStatement(sql) ?? (await prepareStatement(sql));
      const rows = await statement.selectRows(parameters).catch(async (error: unknown) => {
        // Finalizing a failed statement reports its error again.
        await Promise.allSettled([statement.finalize()]);
        throw error;
      });
      await storeStatement(sql, statement);
      return rows as Row[];
    },
    async finalizeStatements() {
      for (const sql of [...idleStatements.keys()]) await removeStatement(sql)?.finalize();
    },
  };
}
