import type { Page } from '@playwright/test';

import { VIEWPORTS } from './display';
import { SAMPLE_BACKUPS, type SampleName } from './samples';
import { openPath, restoreBackupFile } from './steps';

/** The preview keeps the user database and the key-value store in `localStorage`. */
type StorageEntries = [key: string, value: string][];

const sampleStorageCache = new Map<SampleName, StorageEntries>();

/** Closes the app, reverts everything that a scenario can change, and stores `storageEntries`. */
async function resetPageToEntries(page: Page, storageEntries: StorageEntries): Promise<void> {
  await page.context().setOffline(false);
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.unrouteAll();
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, storageEntries);
  await page.setViewportSize(VIEWPORTS.phone);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Restores the sample through the Backup screen on the first call, and returns the cached result afterward. */
async function getSampleEntries(page: Page, sampleName: SampleName): Promise<StorageEntries> {
  const cachedEntries = sampleStorageCache.get(sampleName);
  if (cachedEntries) return cachedEntries;

  await resetPageToEntries(page, []);
  await openPath(page, '/backup');
  await restoreBackupFile(page, 'backup.json', JSON.stringify(SAMPLE_BACKUPS[sampleName]));
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  sampleStorageCache.set(sampleName, entries);
  return entries;
}

/** Prepares `page` to start the app with the data of `sampleName`, or as a fresh install. */
export async function resetPage(page: Page, sampleName: SampleName | undefined): Promise<void> {
  const storageEntries = sampleName === undefined ? [] : await getSampleEntries(page, sampleName);
  await resetPageToEntries(page, storageEntries);
}
