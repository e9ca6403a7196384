import { expect, test } from './fixtures';
import { corruptUserDatabase } from './scenarios/faults';
import { openPath, pressButton } from './scenarios/steps';

test('starts with empty data after the user archives an unreadable database', async ({ page }) => {
  await openPath(page, '/saved');
  await corruptUserDatabase(page);
  await page.reload();
  await pressButton(page, 'Start over');

  await pressButton(page, 'Start with empty data');

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
