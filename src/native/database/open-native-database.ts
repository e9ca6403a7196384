import type { Asset } from 'expo-asset';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { installBibleFile } from './install-bible-file';
import { createDatabase, type Database, type SqliteDriver } from '../../services/database';

export const USER_DATABASE_FILE_NAME = 'user.db';

function createDriver(connection: SQLiteDatabase): SqliteDriver {
  return {
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]),
    async executeStatement(sql, parameters = []) {
      const { changes } = await connection.runAsync(sql, [...parameters]);
      return { changedRowCount: changes };
    },
    executeScript: (sql) => connection.execAsync(sql),
    closeConnection: () => connection.closeAsync(),
  };
}

/**
 * Opens the user database with the Bible file attached.
 * The Bible file is verified first, so an SQLITE_NOTADB or SQLITE_CORRUPT rejection refers to the user database.
 */
export async function openNativeDatabase(bibleAsset: Asset): Promise<Database> {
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
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(createDriver(connection));
}
