import { format } from 'date-fns/format';

/** Formats "January 9, 2027". */
export function formatFullDate(time: Date | number): string {
  return format(time, 'MMMM d, yyyy');
}
