import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { enterText, pressButton } from './scenarios/steps';

/** Longer than the long press that starts a drag. */
const LONG_PRESS_DURATION_MS = 600;

async function createLesson(page: Page, title: string, references: string) {
  await page.goto('/lessons');
  await pressButton(page, 'New lesson');
  await enterText(page, 'Lesson title', title);
  await pressButton(page, 'Create');
  await pressButton(page, 'Add passage');
  await enterText(page, 'References', references);
  await pressButton(page, 'Add to lesson');
}

/** The preview downloads the HTML that a phone prints to a PDF. This replaces the app with that document. */
async function openHandout(page: Page) {
  await pressButton(page, 'Handout');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  const html = await readFile(await (await download).path(), 'utf8');
  await page.goto('about:blank');
  await page.setContent(html);
}

function getDragHandle(page: Page, reference: string) {
  return page.getByRole('button', { name: `Move or remove ${reference}` });
}

test('goes from typing "forgiveness" to a handout of three passages', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox', { name: 'Search the Bible' }).pressSequentially('forgiveness');
  await pressButton(page, /^Forgiveness Topic/);
  await pressButton(page, 'Add Ephesians 4:31–32 to a lesson');
  await enterText(page, 'Lesson title', 'Seventy times seven');
  await pressButton(page, 'Create');
  for (const reference of ['Matthew 6:14–15', '1 John 1:9']) {
    await pressButton(page, `Add ${reference} to a lesson`);
    await pressButton(page, /^Seventy times seven/);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await pressButton(page, 'Open');

  await openHandout(page);

  await expect(page.getByRole('heading')).toHaveText([
    'Seventy times seven',
    'Ephesians 4:31–32',
    'Matthew 6:14–15',
    '1 John 1:9',
  ]);
});

test('shows markup in a title as text in the handout', async ({ page }) => {
  await createLesson(page, '<i>Law</i> & "grace"', 'John 1:17');

  await openHandout(page);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<i>Law</i> & "grace"');
});

test('stores the order after a passage is dragged to the end', async ({ page }) => {
  await createLesson(page, 'Seventy times seven', 'Matt 18:22; Gen 50:20; Ps 103:12');
  const references = page.getByText(/^\w+ \d+:\d+$/);
  const expectedReferences = ['Genesis 50:20', 'Psalm 103:12', 'Matthew 18:22'];
  await getDragHandle(page, 'Matthew 18:22').hover();
  const targetBox = await getDragHandle(page, 'Psalm 103:12').boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(targetBox.x, targetBox.y + targetBox.height, { steps: 20 });
  await page.mouse.up();
  await expect(references).toHaveText(expectedReferences);
  await page.reload();

  await expect(references).toHaveText(expectedReferences);
});
