import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';

function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search the Bible' });
}

/** Lists "God love" in Bible order, and scrolls past the first page to John 3:16. */
async function scrollToResult(page: Page): Promise<Locator> {
  await page.goto('/');
  await getSearchField(page).fill('God love');
  await page.getByRole('button', { name: 'Sort by: Best match' }).click();
  await page.getByRole('radio', { name: 'Bible order' }).click();
  await page.getByRole('button', { name: 'Sort by: Bible order' }).hover();
  const result = page.getByRole('button', { name: /^John 3:16/ });
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(result).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await result.hover();
  return result;
}

test('a result opens the Reader with its verse in view', async ({ page }) => {
  await page.goto('/');
  await getSearchField(page).pressSequentially('God so loved');

  await page.getByRole('button', { name: /^John 3:16/ }).click();

  await expect(page.getByRole('button', { name: /^Verse 16\b.*For God so loved the world/ })).toBeInViewport();
});

test('Back from the Reader returns to the same scroll position', async ({ page }) => {
  const result = await scrollToResult(page);
  const expectedBox = await result.boundingBox();

  await result.click();
  await expect(page).toHaveURL(/\/read\/43\/3/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(() => result.boundingBox()).toEqual(expectedBox);
});

test('a new search starts at the top and leaves the focus in the field', async ({ page }) => {
  await scrollToResult(page);

  await getSearchField(page).fill('Jesus');

  await expect(page.getByRole('heading', { name: '881 verses' })).toBeInViewport();
  await expect(getSearchField(page)).toBeFocused();
});

test('a search starts at the top after the start view was scrolled', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Peace' }).scrollIntoViewIfNeeded();

  await getSearchField(page).fill('Jesus');

  await expect(page.getByRole('heading', { name: '881 verses' })).toBeInViewport();
});

test('the results reach the tab bar when the title is collapsed', async ({ page }) => {
  await page.goto('/');
  const getListBottom = () =>
    page.getByTestId('search-results').evaluate((list) => list.getBoundingClientRect().bottom);
  const expectedBottom = await getListBottom();

  await getSearchField(page).fill('Jesus');

  await expect(page.getByRole('heading', { name: '881 verses' })).toBeVisible();
  await expect.poll(getListBottom).toBe(expectedBottom);
});
