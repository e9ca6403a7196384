// The subset of expo-sqlite that src/native uses, on better-sqlite3.
import path from 'node:path';

import BetterSqlite3 from 'better-sqlite3';

import { resolveTestPath } from './node-file-system';

const connections: BetterSqlite3.Database[] = [];

export const defaultDatabaseDirectory = resolveTestPath('document/SQLite');

export const openDatabaseAsync = jest.fn(async (databaseName: string) => {
  const connection = new BetterSqlite3(path.join(defaultDatabaseDirectory, databaseName));
  connections.push(connection);
  const openStatements = new Set<BetterSqlite3.Statement>();
  return {
    async prepareAsync(sql: string) {
      const statement = connection.prepare(sql);
      openStatements.add(statement);
      return {
        executeAsync: async (parameters: unknown[]) => ({ getAllAsync: async () => statement.all(parameters) }),
        finalizeAsync: async () => openStatements.delete(statement),
      };
    },
    runAsync: async (sql: string, parameters: unknown[]) => connection.prepare(sql).run(parameters),
    execAsync: async (sql: string) => connection.exec(sql),
    async closeAsync() {
      if (openStatements.size > 0) throw new Error('unable to close due to unfinalized statements');
      connection.close();
    },
  };
});

export function getOpenConnectionCount(): number {
  return connections.filter((connection) => connection.open).length;
}

export function closeConnections(): void {
  for (const connection of connections.splice(0)) connection.close();
}
