import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { BACKUP_V1, BACKUP_V1_TEXT } from '../fixtures';
import { restoreBackupFile } from './scenarios/steps';

async function exportBackup(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export backup' }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('restores a renamed file that has a byte-order mark and CRLF line endings', async ({ page }) => {
  await page.goto('/backup');

  await restoreBackupFile(page, 'Copy of backup.txt', `\uFEFF${BACKUP_V1_TEXT.replaceAll('\n', '\r\n')}`);

  expect(JSON.parse(await exportBackup(page))).toEqual({ ...BACKUP_V1, exportedAt: expect.any(Number) });
});

test('restores an exported backup after Delete all', async ({ page }) => {
  await page.goto('/backup');
  await restoreBackupFile(page, 'backup.json', BACKUP_V1_TEXT);
  const exportedText = await exportBackup(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete all', exact: true }).click();
  await expect(page.getByText('All your data was deleted.')).toBeVisible();
  await page.getByRole('button', { name: 'Back up and restore' }).click();
  expect(JSON.parse(await exportBackup(page)).notes).toEqual([]);

  await restoreBackupFile(page, 'backup.json', exportedText);

  expect(JSON.parse(await exportBackup(page))).toEqual({ ...BACKUP_V1, exportedAt: expect.any(Number) });
});
