import type { Asset } from 'expo-asset';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { deleteDamagedBibleFile, installBibleFile } from './install-bible-file';
import { createDatabase, type Database, type SqliteDriver } from '../../services/database';
import { createStatementCache, type PreparedStatement } from '../../services/statement-cache';

export const USER_DATABASE_FILE_NAME = 'user.db';

async function prepareStatement(connection: SQLiteDatabase, sql: string): Promise<PreparedStatement> {
  const statement = await connection.prepareAsync(sql);
  return {
    async selectRows(parameters) {
      const result = await statement.executeAsync([...parameters]);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}

function createDriver(connection: SQLiteDatabase, bibleAsset: Asset): SqliteDriver {
  const statementCache = createStatementCache((sql) => prepareStatement(connection, sql));
  return {
    async selectRows(sql, parameters) {
      try {
        return await statementCache.selectRows(sql, parameters);
      } catch (error) {
        // If the cause is a damaged page of the Bible file, the next launch installs a new copy.
        deleteDamagedBibleFile(bibleAsset);
        throw error;
      }
    },
    async executeStatement(sql, parameters = []) {
      const { changes } = await connection.runAsync(sql, [...parameters]);
      return { changedRowCount: changes };
    },
    executeScript: (sql) => connection.execAsync(sql),
    async closeConnection() {
      await statementCache.finalizeStatements();
      await connection.closeAsync();
    },
  };
}

/**
 * Opens the user database with the Bible file attached.
 * A damaged Bible file is reinstalled, so an SQLITE_NOTADB or SQLITE_CORRUPT rejection refers to the user database.
 */
export async function openNativeDatabase(bibleAsset: Asset): Promise<Database> {
  try {
    return await openConnection(bibleAsset);
  } catch (error) {
    if (!deleteDamagedBibleFile(bibleAsset)) throw error;
    return openConnection(bibleAsset);
  }
}

async function openConnection(bibleAsset: Asset): Promise<Database> {
  const bibleFileName = await installBibleFile(bibleAsset);
  const connection = await openDatabaseAsync(USER_DATABASE_FILE_NAME, {
    // By default, closing finalizes FTS5's internal statements, which FTS5 then finalizes again and crashes.
    finalizeUnusedStatementsBeforeClosing: false,
    // Android can remount the app in a live JavaScript runtime. A cached connection would reject the second ATTACH.
    useNewConnection: true,
  });
  try {
    // A write-ahead log would retain the text of deleted notes.
    await connection.execAsync('PRAGMA main.journal_mode = DELETE');
    await connection.runAsync('ATTACH DATABASE ? AS bible', [`${defaultDatabaseDirectory}/${bibleFileName}`]);
    // An empty file attaches without an error.
    await connection.execAsync('SELECT id FROM bible.verses LIMIT 1');
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(createDriver(connection, bibleAsset));
}
