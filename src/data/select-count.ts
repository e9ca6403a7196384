import type { SqlExecutor, SqlValue } from '../services/database';

/** Runs `sql`, which must select one row with a `count` column. */
export async function selectCount(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [row] = await executor.selectRows<{ count: number }>(sql, parameters);
  if (!row) throw new Error(`Expected one row from: ${sql}`);
  return row.count;
}
