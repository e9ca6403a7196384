import { getDailyVerseId, listDailyVerses } from '../../../src/domain/daily-verse/daily-verse';
import { REFLECTION_POOL } from '../../../src/domain/daily-verse/reflection-pool';
import { formatLocalDate } from '../../../src/domain/local-date';
import { formatVerseReference } from '../../../src/domain/reference-format';

describe('getDailyVerseId', () => {
  it.each([
    ['2027-01-01', 1],
    ['2027-03-01', 60],
    ['2027-12-31', 365],
    ['2028-02-29', 60],
    ['2028-03-01', 61],
    ['2028-12-31', 366],
  ])('returns for %s the verse of day %i', (localDate, dayOfYear) => {
    expect(REFLECTION_POOL.indexOf(getDailyVerseId(localDate)) + 1).toBe(dayOfYear);
  });

  it.each([
    ['after clocks move forward', '2027-03-15T00:30:00-04:00', 74],
    ['after clocks move back', '2027-11-07T23:30:00-05:00', 311],
    ['when the UTC date is already the next day', '2027-01-09T23:59:00-05:00', 9],
  ])('follows the New York calendar date %s', (_description, timestamp, dayOfYear) => {
    const verseId = getDailyVerseId(formatLocalDate(new Date(timestamp)));

    expect(REFLECTION_POOL.indexOf(verseId) + 1).toBe(dayOfYear);
  });

  it.each([
    ['2027-01-01', 'Isaiah 43:19'],
    ['2027-12-25', 'Isaiah 9:6'],
    ['2028-12-25', 'Luke 2:14'],
  ])('returns a seasonal verse on %s', (localDate, expectedReference) => {
    expect(formatVerseReference(getDailyVerseId(localDate))).toBe(expectedReference);
  });

  it('rejects a date that does not exist', () => {
    expect(() => getDailyVerseId('2027-02-29')).toThrow('localDate must be a valid YYYY-MM-DD date');
  });
});

describe('listDailyVerses', () => {
  it('continues with the first verse of the pool in a new year', () => {
    expect(listDailyVerses('2027-12-31', 2)).toEqual([
      { date: '2027-12-31', verseId: 19_121_008 },
      { date: '2028-01-01', verseId: 23_043_019 },
    ]);
  });

  it.each([
    ['2027-03-13', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['2027-11-06', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ])('lists each date once across the clock change after %s', (startDate, expectedDates) => {
    expect(listDailyVerses(startDate, 3).map(({ date }) => date)).toEqual(expectedDates);
  });
});
