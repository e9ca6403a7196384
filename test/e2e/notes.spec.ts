import { expect, test } from './fixtures';

test('a note written in the Reader is found in Notes after a reload', async ({ page }) => {
  await page.goto('/read/43/3?verse=16');
  await page.getByRole('button', { name: /^Verse 16\b/ }).click();
  await page.getByRole('button', { name: 'Note', exact: true }).click();
  // Verse Actions has its own Save button, which stays in the page until the sheet has faded out.
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByLabel('Your note').fill('Read at the café');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Open note on verse 16' }).waitFor();

  await page.goto('/notes');
  await page.getByRole('searchbox', { name: 'Search notes' }).fill('CAFE');

  await expect(page.getByText('café', { exact: true })).toBeVisible();
});

test('an unsaved note survives a reload', async ({ page }) => {
  await page.goto('/note/43003016');
  await page.getByLabel('Your note').pressSequentially('Half a thought');

  await page.reload();

  await expect(page.getByLabel('Your note')).toHaveValue('Half a thought');
});

test('a paste past the limit stays in the field', async ({ page }) => {
  await page.goto('/note/43003016');
  await page.getByLabel('Your note').focus();

  await page.keyboard.insertText('a'.repeat(5_200));

  await expect(page.getByText('5,200 / 5,000')).toBeVisible();
});

test('the longest verse leaves the field and Save visible in the space above a keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });

  await page.goto('/note/17008009');

  await expect(page.getByLabel('Your note')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeInViewport({ ratio: 0.99 });
});

test('autosave does not move the caret', async ({ page }) => {
  await page.goto('/reflection/2027-01-09');
  const field = page.getByLabel('Your reflection');
  await field.pressSequentially('peace');
  await field.press('Home');
  await page.keyboard.type('In ');
  await page.getByText('Saved', { exact: true }).waitFor();

  await page.keyboard.type('perfect ');

  await expect(field).toHaveValue('In perfect peace');
});
