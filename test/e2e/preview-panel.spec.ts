import { expect, test } from './fixtures';
import { installClock } from './scenarios/clock';
import { DESKTOP_VIEWPORT, VIEWPORTS } from './scenarios/display';
import { pressButton, pressListen, toggleSwitch } from './scenarios/steps';

test.use({ viewport: DESKTOP_VIEWPORT });

test('a wide window shows the app in a phone-width column', async ({ page }) => {
  await page.goto('/settings');

  await expect(page.getByRole('tablist')).toHaveJSProperty('offsetWidth', 390);
});

test('a tablet-width window shows the app at full width', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);

  await page.goto('/settings');

  await expect(page.getByRole('tablist')).toHaveJSProperty('offsetWidth', 820);
});

test('hiding the panel keeps the state of the app', async ({ page }) => {
  await page.goto('/settings');
  await pressButton(page, 'Delete all my data');

  await page.setViewportSize(VIEWPORTS.phone);
  await page.getByText('Simulated device').waitFor({ state: 'detached' });

  await expect(page.getByRole('dialog', { name: 'Delete all your data?' })).toBeVisible();
});

test('"Go offline" disconnects the app', async ({ page }) => {
  await page.goto('/compare?verseIds=43003016');
  await pressButton(page, 'Turn on');

  await toggleSwitch(page, 'Go offline');

  await expect(page.getByText('You’re offline.')).toBeVisible();
});

test('turning "Go offline" off reconnects the app', async ({ page }) => {
  await page.goto('/compare?verseIds=43003016');
  await toggleSwitch(page, 'Go offline');
  await pressButton(page, 'Turn on');

  await page.getByRole('switch', { name: 'Go offline', checked: true }).click();

  await expect(page.getByText('King James Version')).toBeVisible();
});

test('"Deny notifications" denies the permission for the reminder', async ({ page }) => {
  await page.goto('/settings');
  await toggleSwitch(page, 'Deny notifications');

  await toggleSwitch(page, 'Daily reminder');

  await expect(page.getByRole('dialog', { name: 'Notifications are off' })).toBeVisible();
});

test('"Remove voices" makes speech unavailable', async ({ page }) => {
  await page.goto('/read/19/23');
  await toggleSwitch(page, 'Remove voices');

  await pressListen(page);

  await expect(page.getByText('Speech unavailable on this device')).toBeVisible();
});

test('the panel counts the scheduled reminders', async ({ page }) => {
  await page.goto('/settings');

  await toggleSwitch(page, 'Daily reminder');

  await expect(page.getByText('60 scheduled')).toBeVisible();
});

test('a reminder in the panel opens the verse of its date', async ({ context, page }) => {
  await installClock(context);
  await page.goto('/settings');
  await toggleSwitch(page, 'Daily reminder');

  await pressButton(page, /^2027-01-10 at 7:30/);

  await expect(page).toHaveURL('/today?date=2027-01-10');
});

test('the widget in the panel opens the verse of its date', async ({ context, page }) => {
  await installClock(context);
  await page.goto('/settings');

  await pressButton(page, /^Isaiah 26:3/);

  await expect(page).toHaveURL('/today?date=2027-01-09');
});
