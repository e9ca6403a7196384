import type BetterSqlite3 from 'better-sqlite3';

export function buildTopics(connection: BetterSqlite3.Database): void {
  connection.exec('CREATE TABLE topics (id INTEGER PRIMARY KEY, slug TEXT NOT NULL UNIQUE, title TEXT NOT NULL)');
}
