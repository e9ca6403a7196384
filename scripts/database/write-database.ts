import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import BetterSqlite3 from 'better-sqlite3';

import { writeInputHash } from './build-info';
import { buildCrossReferences } from './cross-references/build-cross-references';
import { buildSearchIndex } from './search/build-search-index';
import { buildText } from './text/build-text';
import { buildTopics } from './topics/build-topics';

/** Builds every table in memory, then replaces `outputPath` atomically. A failed build leaves `outputPath` unchanged. */
export function writeDatabase(outputPath: string, inputHash: string): void {
  // The name is unique, so concurrent builds never write to the same file.
  const temporaryPath = `${outputPath}.${randomUUID()}.tmp`;
  const connection = new BetterSqlite3(':memory:');
  try {
    buildText(connection);
    buildSearchIndex(connection);
    buildTopics(connection);
    buildCrossReferences(connection);
    writeInputHash(connection, inputHash);

    mkdirSync(path.dirname(outputPath), { recursive: true });
    // VACUUM INTO writes one compact file in rollback-journal mode, which needs no -wal or -shm file on a phone.
    connection.prepare('VACUUM INTO ?').run(temporaryPath);
    renameSync(temporaryPath, outputPath);
  } finally {
    connection.close();
    rmSync(temporaryPath, { force: true });
  }
}
