import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, pressTab } from '../support/interactions';
import { renderApp } from '../support/render-app';

async function enableReminderWithoutPermission() {
  const { reminderScheduler } = await renderApp();
  reminderScheduler.isPermissionGranted = false;
  await pressTab('Settings');
  await pressByRole('switch', 'Daily reminder');
  return reminderScheduler;
}

describe('turning the reminder on when permission is denied', () => {
  it('shows a message', async () => {
    await enableReminderWithoutPermission();

    expect(screen.getByRole('heading', { name: 'Notifications are off' })).toBeOnTheScreen();
  });

  it('reverts the toggle', async () => {
    await enableReminderWithoutPermission();

    await pressButton('Not now');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });

  it('offers the system settings', async () => {
    const reminderScheduler = await enableReminderWithoutPermission();

    await pressButton('Open settings');

    expect(reminderScheduler.openedSettings).toEqual(['notifications']);
  });

  it('schedules nothing', async () => {
    const reminderScheduler = await enableReminderWithoutPermission();

    expect(reminderScheduler.reminders).toEqual([]);
  });
});
