import type { Page } from '@playwright/test';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { UserTable } from '../../../src/data/user-tables';

// Each fault is injected outside the app, in the browser's storage or network.

declare function sqlite3InitModule(): Promise<Sqlite3Static>;

const TRANSLATIONS_URL_PATTERN = /\/api\/translations/;

/** sqlite-wasm stores each database page as hexadecimal text, under this prefix and the page number. */
const PAGE_KEY_PREFIX = 'kvvfs-local-';

/** Fails every later write to a `localStorage` key that starts with `keyPrefix`, as a full disk does. */
async function failWrites(page: Page, keyPrefix: string): Promise<void> {
  await page.evaluate((prefix) => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith(prefix)) throw new DOMException('No space left on device', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  }, keyPrefix);
}

/** Fails the writes to both the user database and the key-value store. */
export function failStorageWrites(page: Page): Promise<void> {
  return failWrites(page, '');
}

export function failKeyValueWrites(page: Page): Promise<void> {
  return failWrites(page, 'app.');
}

/** Runs `sql` on the user database through a second connection, and returns the first column of its rows. */
export async function executeUserDatabaseStatement(page: Page, sql: string): Promise<unknown[]> {
  // Each load of the script supports one call of sqlite3InitModule, and the app has made the first.
  await page.addScriptTag({ url: '/generated/sqlite3.js' });
  return page.evaluate(async (statement) => {
    const sqlite3 = await sqlite3InitModule();
    const connection = new sqlite3.oo1.JsStorageDb('local');
    const values = connection.selectValues(statement);
    connection.close();
    return values;
  }, sql);
}

async function corruptPage(page: Page, pageNumber: number): Promise<void> {
  await page.evaluate((pageKey) => {
    localStorage.setItem(pageKey, `FFFF${localStorage.getItem(pageKey)!.slice(4)}`);
  }, PAGE_KEY_PREFIX + pageNumber);
}

/** Overwrites the start of the file header, so the database does not open. */
export function corruptUserDatabase(page: Page): Promise<void> {
  return corruptPage(page, 1);
}

/** Overwrites the start of the table's root page. The database still opens. */
export async function corruptUserTable(page: Page, table: UserTable): Promise<void> {
  const [rootPageNumber] = await executeUserDatabaseStatement(
    page,
    `SELECT rootpage FROM sqlite_schema WHERE name = '${table}'`,
  );
  await corruptPage(page, Number(rootPageNumber));
}

export async function failBibleRequest(page: Page): Promise<void> {
  await page.route('**/bible.db', (route) => route.abort());
}

export async function failTranslationRequests(page: Page): Promise<void> {
  await page.route(TRANSLATIONS_URL_PATTERN, (route) => route.abort());
}

/** Leaves every later request to the translations server without a response. */
export async function stallTranslationRequests(page: Page): Promise<void> {
  await page.route(TRANSLATIONS_URL_PATTERN, () => undefined);
}
