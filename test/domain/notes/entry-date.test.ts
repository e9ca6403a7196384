import { formatEntryDate } from '../../../src/domain/notes/entry-date';

it.each([
  ['2027-01-04', 'Mon, Jan 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats %s as %j in 2027', (date, expectedText) => {
  expect(formatEntryDate(date, '2027-01-09')).toBe(expectedText);
});
