import { screen } from '@testing-library/react-native';

import { readSettings, writeSettings } from '../../src/data/settings/settings-store';
import { enterText, pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { renderEnabledReminder } from '../support/render-enabled-reminder';
import { createTestServices } from '../support/test-services';

describe('reminder settings', () => {
  it('requests no permission before the reminder is turned on', async () => {
    const { reminderScheduler } = await renderApp({ initialUrl: '/settings' });

    expect(reminderScheduler.permissionRequestCount).toBe(0);
  });

  it('schedules 60 reminders when the reminder is turned on', async () => {
    const { reminderScheduler } = await renderApp({ initialUrl: '/settings' });

    await pressByRole('switch', 'Daily reminder');

    expect(reminderScheduler.reminders).toHaveLength(60);
  });

  it('stores the id of the next reminder', async () => {
    const { keyValueStore } = await renderEnabledReminder();

    expect(readSettings(keyValueStore).reminderId).toBe('reminder-2027-01-10-07:30');
  });

  it('cancels every reminder when the reminder is turned off', async () => {
    const { reminderScheduler } = await renderEnabledReminder();

    await pressByRole('switch', 'Daily reminder');

    expect(reminderScheduler.reminders).toEqual([]);
  });

  it('replaces every reminder when the time changes', async () => {
    const { reminderScheduler } = await renderEnabledReminder();

    await pressButton('Time');
    await enterText('Reminder time', '21:00');

    expect(reminderScheduler.reminders.map(({ trigger }) => trigger.hour)).toEqual(Array(60).fill(21));
  });

  it('shows the time in the clock format of the device', async () => {
    const services = await createTestServices();
    services.is24HourClock.mockReturnValue(true);
    writeSettings(services.keyValueStore, { reminderTime: '19:30' });

    await renderApp({ initialUrl: '/settings', services });

    expect(screen.getByText('19:30')).toBeOnTheScreen();
  });

  it('uses one daily trigger when the verse is hidden', async () => {
    const { reminderScheduler } = await renderEnabledReminder();

    await pressByRole('switch', 'Show the verse in the reminder');

    expect(reminderScheduler.reminders).toMatchObject([{ trigger: { type: 'daily', hour: 7, minute: 30 } }]);
  });

  it('opens the exact alarm setting on a device that has one', async () => {
    const { reminderScheduler } = await renderEnabledReminder({ hasExactAlarmSetting: true });

    await pressButton('Get reminders on time');

    expect(reminderScheduler.openedSettings).toEqual(['exactAlarms']);
  });

  it('hides the exact alarm row on other devices', async () => {
    await renderEnabledReminder({ hasExactAlarmSetting: false });

    expect(screen.queryByText('Get reminders on time')).toBeNull();
  });
});
