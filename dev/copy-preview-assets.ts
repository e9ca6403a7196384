// Metro cannot bundle sqlite-wasm, so the preview serves it, and the Bible file, as static files.
import { cpSync } from 'node:fs';
import path from 'node:path';

import { BIBLE_DATABASE_PATH, PROJECT_DIRECTORY } from '../scripts/paths';

const sqliteDirectory = path.join(PROJECT_DIRECTORY, 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm');
const sourcePaths = [
  path.join(sqliteDirectory, 'sqlite3.js'),
  path.join(sqliteDirectory, 'sqlite3.wasm'),
  BIBLE_DATABASE_PATH,
];

for (const sourcePath of sourcePaths) {
  cpSync(sourcePath, path.join(__dirname, 'public/generated', path.basename(sourcePath)));
}
