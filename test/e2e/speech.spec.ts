import { expect, test } from './fixtures';

test('starts at the verse in view after a scroll', async ({ page }) => {
  await page.goto('/read/43/3');
  await page.getByRole('button', { name: /^Verse 1:/ }).hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole('button', { name: /^Verse 14:/ })).toBeInViewport();

  await page.getByRole('button', { name: 'Listen' }).click();

  await expect(page.getByRole('button', { name: /being read aloud/ })).toHaveAccessibleName(/^Verse 12,/);
});

test('keeps the current verse in view', async ({ page }) => {
  await page.goto('/read/43/3');
  await page.getByRole('button', { name: /^Verse 1:/ }).waitFor();
  await page.getByRole('button', { name: 'Listen' }).click();
  await page.getByRole('button', { name: 'Pause' }).click();

  for (let pressCount = 0; pressCount < 11; pressCount++) {
    await page.getByRole('button', { name: 'Next verse' }).click();
  }

  await expect(page.getByRole('button', { name: /^Verse 12, being read aloud/ })).toBeInViewport({ ratio: 0.99 });
});
