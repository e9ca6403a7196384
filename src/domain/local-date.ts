import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(time: Date | number): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns the start of `localDate` (YYYY-MM-DD) in the device's time zone. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

/** Formats "Today", "Yesterday", "Jan 4" or "Jan 4, 2026", relative to `currentDate` (YYYY-MM-DD). */
export function formatRelativeDate(time: Date | number, currentDate: string): string {
  const today = parseLocalDate(currentDate);
  const elapsedDayCount = differenceInCalendarDays(today, time);
  if (elapsedDayCount === 0) return 'Today';
  if (elapsedDayCount === 1) return 'Yesterday';
  return format(time, isSameYear(time, today) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats "Saturday, January 9" from YYYY-MM-DD. */
export function formatWeekdayDate(localDate: string): string {
  return format(parseLocalDate(localDate), 'EEEE, MMMM d');
}

/** Formats "January 9, 2027". */
export function formatFullDate(time: Date | number): string {
  return format(time, 'MMMM d, yyyy');
}
