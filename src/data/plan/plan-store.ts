import { formatLocalDate } from '../../domain/local-date';
import type { PassageKey } from '../../domain/plan/plan-passage';
import type { PlanProgress } from '../../domain/plan/plan-progress';
import type { Database, SqlExecutor } from '../../services/database';

export async function getPlanProgress(executor: SqlExecutor): Promise<PlanProgress> {
  const [donePassages, [planState]] = await Promise.all([
    executor.selectRows<PassageKey>(
      'SELECT day, passage_index AS passageIndex FROM plan_progress ORDER BY day, passage_index',
    ),
    executor.selectRows<{ startDate: string }>('SELECT start_date AS startDate FROM plan_state'),
  ]);
  return { startDate: planState?.startDate ?? null, donePassages };
}

/** The first call also stores the plan's start date. A passage that is already done keeps its `doneAt`. */
export async function markPassageDone(
  database: Database,
  { day, passageIndex }: PassageKey,
  doneAt: number,
): Promise<void> {
  await database.runInTransaction(async (transaction) => {
    await transaction.executeStatement(
      'INSERT INTO plan_progress (day, passage_index, done_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
      [day, passageIndex, doneAt],
    );
    await transaction.executeStatement('INSERT INTO plan_state (id, start_date) VALUES (1, ?) ON CONFLICT DO NOTHING', [
      formatLocalDate(doneAt),
    ]);
  });
}

export async function markPassageUnread(executor: SqlExecutor, { day, passageIndex }: PassageKey): Promise<void> {
  await executor.executeStatement('DELETE FROM plan_progress WHERE day = ? AND passage_index = ?', [day, passageIndex]);
}

/** Deletes every checkmark and the start date. */
export async function deletePlanProgress(database: Database): Promise<void> {
  await database.runInTransaction((transaction) =>
    transaction.executeScript('DELETE FROM plan_progress; DELETE FROM plan_state;'),
  );
}
