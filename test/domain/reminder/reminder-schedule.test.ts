import {
  buildReminders,
  findDueReminderId,
  type ReminderPreferences,
} from '../../../src/domain/reminder/reminder-schedule';

const PREFERENCES: ReminderPreferences = { reminderEnabled: true, reminderTime: '07:30', reminderShowsVerse: true };
const NOW = new Date('2027-01-09T06:00:00');

describe('buildReminders', () => {
  it('returns no reminder when the reminder is disabled', () => {
    expect(buildReminders({ ...PREFERENCES, reminderEnabled: false }, NOW)).toEqual([]);
  });

  it('returns one repeating reminder when the verse is hidden', () => {
    expect(buildReminders({ ...PREFERENCES, reminderShowsVerse: false }, NOW)).toEqual([
      {
        id: 'reminder-daily-07:30',
        title: 'Daily Reflection',
        body: "Time for today's reflection",
        path: '/today',
        trigger: { type: 'daily', hour: 7, minute: 30 },
      },
    ]);
  });

  it('returns 60 distinct reminders when the verse is shown', () => {
    expect(new Set(buildReminders(PREFERENCES, NOW).map(({ id }) => id)).size).toBe(60);
  });

  it('gives each dated reminder the reference and path of its own date', () => {
    expect(buildReminders(PREFERENCES, NOW).slice(0, 2)).toMatchObject([
      { trigger: { date: '2027-01-09' }, body: "Today's verse is Isaiah 26:3", path: '/today?date=2027-01-09' },
      { trigger: { date: '2027-01-10' }, body: "Today's verse is Psalm 118:24", path: '/today?date=2027-01-10' },
    ]);
  });

  it.each([
    ['07:30', '2027-01-09T07:29:00', '2027-01-09'],
    ['07:30', '2027-01-09T07:29:59', '2027-01-09'],
    ['07:30', '2027-01-09T07:30:00', '2027-01-10'],
    ['00:00', '2027-12-31T23:59:00', '2028-01-01'],
    ['23:59', '2027-01-09T23:58:00', '2027-01-09'],
    ['02:30', '2027-03-14T01:59:00', '2027-03-14'],
  ])('starts a reminder for %s, built at %s, on %s', (reminderTime, localTime, expectedDate) => {
    const [firstReminder] = buildReminders({ ...PREFERENCES, reminderTime }, new Date(localTime));

    expect(firstReminder?.trigger).toMatchObject({ date: expectedDate });
  });

  it('keeps the wall-clock time after a clock change', () => {
    const lastReminder = buildReminders(PREFERENCES, new Date('2027-03-01T06:00:00')).at(-1);

    expect(lastReminder?.trigger).toEqual({ type: 'dated', date: '2027-04-29', hour: 7, minute: 30 });
  });
});

describe('findDueReminderId', () => {
  it.each([
    ['2027-01-09T07:29:59', null],
    ['2027-01-09T07:30:00', 'reminder-2027-01-09-07:30'],
    ['2027-01-09T08:29:59', 'reminder-2027-01-09-07:30'],
    ['2027-01-09T08:30:00', null],
  ])('at %s returns %s', (localTime, expectedId) => {
    expect(findDueReminderId(PREFERENCES, new Date(localTime))).toBe(expectedId);
  });

  it('returns null after midnight, when the reminder has the reference of another day', () => {
    expect(findDueReminderId({ ...PREFERENCES, reminderTime: '23:50' }, new Date('2027-01-10T00:05:00'))).toBeNull();
  });
});
