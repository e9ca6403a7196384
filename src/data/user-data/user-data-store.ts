import type { Database } from '../../services/database';
import { USER_TABLES } from '../user-tables';

/** Empties every user table in one transaction. The connection's `secure_delete` overwrites the freed pages. */
export async function deleteAllUserRows(database: Database): Promise<void> {
  await database.runInTransaction((transaction) =>
    transaction.executeScript(USER_TABLES.map((table) => `DELETE FROM ${table};`).join('\n')),
  );
}
