import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { parseLocalDate } from '../local-date';

/** Formats "Sat, Jan 9", or "Jan 9, 2026" outside the year of `currentDate`. Both dates are YYYY-MM-DD. */
export function formatEntryDate(date: string, currentDate: string): string {
  const entryDay = parseLocalDate(date);
  return format(entryDay, isSameYear(entryDay, parseLocalDate(currentDate)) ? 'EEE, MMM d' : 'MMM d, yyyy');
}
