import { getCalendars } from 'expo-localization';

import { is24HourClock } from '../../src/native/clock-format';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, false],
])('maps the system setting %s to %s', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock, calendar: null, firstWeekday: null, timeZone: null }]);

  expect(is24HourClock()).toBe(expected);
});
