// The subset of expo-sqlite that src/native uses, on better-sqlite3.
import path from 'node:path';

import BetterSqlite3 from 'better-sqlite3';

import { resolveTestPath } from './node-file-system';

const connections: BetterSqlite3.Database[] = [];

export const defaultDatabaseDirectory = resolveTestPath('document/SQLite');

export const openDatabaseAsync = jest.fn(async (databaseName: string) => {
  const connection = new BetterSqlite3(path.join(defaultDatabaseDirectory, databaseName));
  connections.push(connection);
  return {
    getAllAsync: async (sql: string, parameters: unknown[]) => connection.prepare(sql).all(parameters),
    runAsync: async (sql: string, parameters: unknown[]) => connection.prepare(sql).run(parameters),
    execAsync: async (sql: string) => connection.exec(sql),
    closeAsync: async () => connection.close(),
  };
});

export function getOpenConnectionCount(): number {
  return connections.filter((connection) => connection.open).length;
}

export function closeConnections(): void {
  for (const connection of connections.splice(0)) connection.close();
}
