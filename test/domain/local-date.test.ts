import { formatLocalDate, formatRelativeDate } from '../../src/domain/local-date';

it('uses the local calendar date when UTC is already on the next day', () => {
  expect(formatLocalDate(Date.parse('2027-01-10T03:00Z'))).toBe('2027-01-09');
});

it.each([
  ['2027-01-09T00:00', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Jan 4'],
  ['2026-12-25T12:00', 'Dec 25, 2026'],
])('formats %s as %s on 2027-01-09', (time, expected) => {
  expect(formatRelativeDate(Date.parse(time), '2027-01-09')).toBe(expected);
});
