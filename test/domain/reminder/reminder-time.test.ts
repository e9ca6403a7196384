import { formatTimeOfDay } from '../../../src/domain/reminder/reminder-time';

describe('formatTimeOfDay', () => {
  it.each([
    ['07:30', 'en-US', /^7:30\sAM$/],
    ['00:05', 'en-US', /^12:05\sAM$/],
    ['19:30', 'en-US', /^7:30\sPM$/],
    ['19:30', 'en-GB', /^19:30$/],
  ])('formats %s for the locale %s', (time, locale, expectedPattern) => {
    expect(formatTimeOfDay(time, locale)).toMatch(expectedPattern);
  });
});
