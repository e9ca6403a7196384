import { readFileSync, writeFileSync } from 'node:fs';

import BetterSqlite3 from 'better-sqlite3';

/** Overwrites the root page of a table or index. The file still opens, because its header and schema are intact. */
export function corruptRootPage(databasePath: string, objectName: string): void {
  const connection = new BetterSqlite3(databasePath);
  const pageByteCount = Number(connection.pragma('page_size', { simple: true }));
  const pageNumber = connection.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?').pluck().get(objectName);
  connection.close();

  const endOffset = Number(pageNumber) * pageByteCount;
  writeFileSync(databasePath, readFileSync(databasePath).fill(0xff, endOffset - pageByteCount, endOffset));
}
