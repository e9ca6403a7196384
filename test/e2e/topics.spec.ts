import { expect, test } from './fixtures';

test('scrolling a theme loads its pages up to the last subtopic', async ({ page }) => {
  await page.goto('/topics/divorce');
  await page.getByRole('heading', { name: 'Key passages' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByRole('heading', { name: 'See also' })).toBeVisible({ timeout: 150 });
  }).toPass({ intervals: [0] });
});

test('Back from the Reader keeps the scroll position of the related verses', async ({ page }) => {
  await page.goto('/related/43003016');
  await page.getByText('Closest first').hover();
  await page.mouse.wheel(0, 700);
  await expect(page.getByText('Closest first')).not.toBeInViewport();
  const passage = page.getByRole('button', { name: /^John 10:28/ });
  await passage.hover();
  const expectedBox = await passage.boundingBox();

  await passage.click();
  await expect(page).toHaveURL(/\/read\/43\/10/);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect.poll(() => passage.boundingBox()).toEqual(expectedBox);
});
