import { formatTimeOfDay } from '../../../src/domain/reminder/reminder-time';

describe('formatTimeOfDay', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['07:30', '7:30 AM'],
    ['12:00', '12:00 PM'],
    ['19:30', '7:30 PM'],
  ])('formats %s as %s on a 12-hour clock', (time, expected) => {
    expect(formatTimeOfDay(time, { is24HourClock: false })).toBe(expected);
  });

  it('has no AM or PM on a 24-hour clock', () => {
    expect(formatTimeOfDay('19:30', { is24HourClock: true })).toBe('19:30');
  });
});
