import { enterText, pressButton, pressByRole, pressTab } from '../support/interactions';
import { renderApp } from '../support/render-app';

// The operating system delivers the notification, so this test ends at the trigger that the app passes to it.
it('schedules a reminder that is set 1 minute ahead for today, with no network', async () => {
  const { networkMonitor, reminderScheduler } = await renderApp({ now: '2027-01-09T09:41:00' });
  await pressTab('Settings');

  await pressByRole('switch', 'Daily reminder');
  await pressButton('Time');
  await enterText('Reminder time', '09:42');

  expect(networkMonitor.isOnline()).toBe(false);
  expect(reminderScheduler.reminders[0]).toMatchObject({
    body: "Today's verse is Isaiah 26:3",
    trigger: { type: 'dated', date: '2027-01-09', hour: 9, minute: 42 },
  });
});
