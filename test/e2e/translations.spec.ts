import { expect, test } from './fixtures';

test('switching to a translation from the fake server keeps the scroll position', async ({ page }) => {
  await page.goto('/read/43/6');
  const topVerse = page.getByTestId('verse-30');
  await page.getByTestId('verse-2').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(topVerse).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
  await topVerse.evaluate((row) => row.scrollIntoView({ block: 'start' }));

  await page.getByRole('button', { name: 'Translation: ASV' }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('radio', { name: 'King James Version' }).click();

  await expect(topVerse).toContainText('What sign shewest thou then');
  await expect(topVerse).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByTestId('verse-28')).not.toBeInViewport();
});
