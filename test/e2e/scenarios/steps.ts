import type { FileChooser, Page } from '@playwright/test';

import { DESKTOP_VIEWPORT, setViewport } from './display';

/** Opens `path`, and waits for the first screen. Every screen has a heading or a button. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
}

/** A string `name` must equal the whole accessible name. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressVerse(page: Page, verseNumber: number): Promise<void> {
  await pressButton(page, new RegExp(`^Verse ${verseNumber}\\b`));
}

/** The Reader shows its toolbar before its text, so this waits for a verse first. */
export async function pressListen(page: Page): Promise<void> {
  await page.getByTestId('verse-1').waitFor();
  await pressButton(page, 'Listen');
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function toggleSwitch(page: Page, name: string): Promise<void> {
  await page.getByRole('switch', { name, exact: true }).click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}

/** Widens the window to reach the stand-in panel, and restores its size. */
export async function toggleStandIn(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize()!;
  await setViewport(page, DESKTOP_VIEWPORT);
  await toggleSwitch(page, name);
  await setViewport(page, viewport);
}

/** Starts on the Backup screen. */
export async function openBackupChooser(page: Page): Promise<FileChooser> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Restore from backup/);
  return fileChooser;
}

/** Starts on the Backup screen. */
export async function chooseBackupFile(page: Page, name: string, text: string): Promise<void> {
  const fileChooser = await openBackupChooser(page);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}

/** Starts on the Backup screen. */
export async function restoreBackupFile(page: Page, name: string, text: string): Promise<void> {
  await chooseBackupFile(page, name, text);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Done');
}
