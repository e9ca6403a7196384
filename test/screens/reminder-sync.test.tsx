import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { cancelAllReminders } from '../../src/features/reminder';
import type { FakeReminderScheduler } from '../fakes/fake-reminder-scheduler';
import { advanceTime, enterText, pressButton, pressByRole, runAction, setAppState } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { renderEnabledReminder } from '../support/render-enabled-reminder';
import { createTestServices } from '../support/test-services';

const NATIVE_CALL_DURATION_MS = 50;
const SYNC_TIMEOUT_MS = 10_000;

/** Delays each `scheduleReminder` call, so that the next change arrives while a sync is in progress. */
function delayScheduling(scheduler: FakeReminderScheduler) {
  const scheduleReminder = scheduler.scheduleReminder.bind(scheduler);
  jest.spyOn(scheduler, 'scheduleReminder').mockImplementation(async (reminder) => {
    await delay(NATIVE_CALL_DURATION_MS);
    await scheduleReminder(reminder);
  });
}

describe('overlapping changes', () => {
  it('leaves no reminder when the toggle is turned off during scheduling', async () => {
    const { reminderScheduler } = await renderApp({ initialUrl: '/settings' });
    delayScheduling(reminderScheduler);

    await pressByRole('switch', 'Daily reminder');
    await pressByRole('switch', 'Daily reminder');
    await advanceTime(SYNC_TIMEOUT_MS);

    expect(reminderScheduler.reminders).toEqual([]);
  });

  it('leaves no reminder when cancelAllReminders is called during scheduling', async () => {
    const { reminderScheduler } = await renderApp({ initialUrl: '/settings' });
    delayScheduling(reminderScheduler);
    await pressByRole('switch', 'Daily reminder');

    await Promise.all([cancelAllReminders(reminderScheduler), advanceTime(SYNC_TIMEOUT_MS)]);

    expect(reminderScheduler.reminders).toEqual([]);
  });

  it('stays off when the toggle is turned off during the permission request', async () => {
    const { reminderScheduler } = await renderApp({ initialUrl: '/settings' });
    jest.spyOn(reminderScheduler, 'requestPermission').mockImplementation(async () => {
      await delay(NATIVE_CALL_DURATION_MS);
      return true;
    });

    await pressByRole('switch', 'Daily reminder');
    await pressByRole('switch', 'Daily reminder');
    await advanceTime(SYNC_TIMEOUT_MS);

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });
});

describe('reminder sync', () => {
  it('renews the dated reminders on resume', async () => {
    const { reminderScheduler } = await renderEnabledReminder();

    jest.setSystemTime(new Date('2027-03-01T06:00:00'));
    await setAppState('active');

    expect(reminderScheduler.reminders.at(-1)?.trigger).toMatchObject({ date: '2027-04-29' });
  });

  it('reschedules pending reminders on resume, which applies a time zone change', async () => {
    const { reminderScheduler } = await renderEnabledReminder();
    const scheduleReminder = jest.spyOn(reminderScheduler, 'scheduleReminder');

    await setAppState('active');

    expect(scheduleReminder).toHaveBeenCalledTimes(60);
  });

  it('leaves no duplicates when the local date moves backward', async () => {
    const { reminderScheduler } = await renderEnabledReminder();

    jest.setSystemTime(new Date('2027-01-08T22:41:00'));
    await setAppState('active');

    expect(reminderScheduler.reminders).toHaveLength(60);
  });

  it('cancels every reminder when the stored settings are deleted', async () => {
    const { keyValueStore, reminderScheduler } = await renderEnabledReminder();

    await runAction(() => keyValueStore.deleteAllKeys());

    expect(reminderScheduler.reminders).toEqual([]);
  });

  it('shows a message when scheduling fails', async () => {
    const { reminderScheduler } = await renderApp({ initialUrl: '/settings' });
    jest.spyOn(reminderScheduler, 'scheduleReminder').mockRejectedValue(new Error('scheduling failed'));

    await pressByRole('switch', 'Daily reminder');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t update your daily reminder/);
  });
});

describe('a reminder that is still pending after its time', () => {
  async function resumeAfterReminderTime() {
    jest.setSystemTime(new Date('2027-01-10T07:40:00'));
    await setAppState('active');
  }

  it('is not cancelled on resume', async () => {
    const { reminderScheduler } = await renderEnabledReminder();

    await resumeAfterReminderTime();

    expect(await reminderScheduler.listReminderIds()).toContain('reminder-2027-01-10-07:30');
  });

  it('is not rescheduled on resume when it repeats daily', async () => {
    const { reminderScheduler } = await renderEnabledReminder();
    await pressByRole('switch', 'Show the verse in the reminder');
    const scheduleReminder = jest.spyOn(reminderScheduler, 'scheduleReminder');

    await resumeAfterReminderTime();

    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  it('is cancelled when the time changes', async () => {
    const { reminderScheduler } = await renderEnabledReminder();
    await resumeAfterReminderTime();

    await pressButton('Time');
    await enterText('Reminder time', '07:00');

    expect(await reminderScheduler.listReminderIds()).not.toContain('reminder-2027-01-10-07:30');
  });

  it('is replaced by the daily trigger when the verse is hidden', async () => {
    const { reminderScheduler } = await renderEnabledReminder();
    await resumeAfterReminderTime();

    await pressByRole('switch', 'Show the verse in the reminder');

    expect(await reminderScheduler.listReminderIds()).toEqual(['reminder-daily-07:30']);
  });

  it('is cancelled when the reminder is turned off', async () => {
    const { reminderScheduler } = await renderEnabledReminder();
    await resumeAfterReminderTime();

    await pressByRole('switch', 'Daily reminder');

    expect(reminderScheduler.reminders).toEqual([]);
  });
});

describe('resuming after permission is revoked', () => {
  async function resumeWithoutPermission() {
    const { reminderScheduler } = await renderEnabledReminder();
    reminderScheduler.isPermissionGranted = false;
    await setAppState('active');
    return reminderScheduler;
  }

  it('turns the toggle off', async () => {
    await resumeWithoutPermission();

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  });

  it('cancels every reminder', async () => {
    const reminderScheduler = await resumeWithoutPermission();

    expect(reminderScheduler.reminders).toEqual([]);
  });

  it('offers the system settings', async () => {
    const reminderScheduler = await resumeWithoutPermission();

    await pressButton('Allow');

    expect(reminderScheduler.openedSettings).toEqual(['notifications']);
  });
});

describe('tapping a reminder', () => {
  async function launchFromTap(path: string) {
    const services = await createTestServices();
    services.reminderScheduler.emitTap(path);
    await renderApp({ services });
  }

  it('opens the verse of the reminder in a running app', async () => {
    const { reminderScheduler } = await renderApp();

    await runAction(() => reminderScheduler.emitTap('/today?date=2027-01-08'));

    expect(screen.getByText(/^I am the vine/)).toBeOnTheScreen();
  });

  it('opens the verse of the reminder on a cold start', async () => {
    await launchFromTap('/today?date=2027-01-08');

    expect(screen.getByText(/^I am the vine/)).toBeOnTheScreen();
  });

  it('keeps the tabs behind the verse on a cold start', async () => {
    await launchFromTap('/today?date=2027-01-08');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  it('replaces the verse of an earlier date that is still open', async () => {
    const { reminderScheduler } = await renderApp({ initialUrl: '/today?date=2027-01-08' });

    await runAction(() => reminderScheduler.emitTap('/today'));

    expect(screen.getByText(/^Thou wilt keep/)).toBeOnTheScreen();
  });
});
