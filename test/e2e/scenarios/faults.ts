import type { Page } from '@playwright/test';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

// Each fault is injected outside the app, in the browser's storage or network.

declare function sqlite3InitModule(): Promise<Sqlite3Static>;

const TRANSLATIONS_URL_PATTERN = /\/api\/translations/;

/** Fails every later write to the user database and the key-value store, as a full disk does. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('No space left on device', 'QuotaExceededError');
    };
  });
}

/** Runs `sql` on the user database through a second connection. */
export async function executeUserDatabaseScript(page: Page, sql: string): Promise<void> {
  // Each load of the script supports one call of sqlite3InitModule, and the app has made the first.
  await page.addScriptTag({ url: '/generated/sqlite3.js' });
  await page.evaluate(async (script) => {
    const sqlite3 = await sqlite3InitModule();
    new sqlite3.oo1.JsStorageDb('local').exec(script).close();
  }, sql);
}

/** Overwrites the start of the file header. sqlite-wasm stores each database page as hexadecimal text. */
export async function corruptUserDatabase(page: Page): Promise<void> {
  await page.evaluate((firstPageKey) => {
    localStorage.setItem(firstPageKey, `FFFF${localStorage.getItem(firstPageKey)!.slice(4)}`);
  }, 'kvvfs-local-1');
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
