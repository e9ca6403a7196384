import { expect, test } from './fixtures';

test('completes a plan day from the Reader and returns to the Journal', async ({ page }) => {
  await page.goto('/journal');
  await page.getByRole('button', { name: '30-day plan' }).click();
  await page.getByRole('radio', { name: 'Day 9,' }).click();
  await page.getByRole('checkbox', { name: '1 Samuel 16:1–13' }).click();
  await page.getByRole('checkbox', { name: '1 Samuel 17' }).click();

  await page.getByRole('button', { name: 'Read Psalm 23' }).click();
  await page.getByRole('button', { name: 'Mark as read' }).click();
  await page.getByRole('button', { name: 'Back to the plan' }).click();
  await expect(page.getByText('Day 9 · All read')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: '30-day plan' })).toContainText('1/30');
});

test('keeps a checkmark after a reload', async ({ page }) => {
  const checkbox = page.getByRole('checkbox', { name: 'Genesis 2' });
  await page.goto('/plan/1');
  await checkbox.click();
  await expect(checkbox).toBeChecked();

  await page.reload();

  await expect(checkbox).toBeChecked();
});
