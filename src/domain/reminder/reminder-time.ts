import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Parses `time` (HH:mm). */
export function parseTimeOfDay(time: string): TimeOfDay {
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/** Formats `time` (HH:mm) as "7:30 PM" or "19:30". */
export function formatTimeOfDay(time: string, { is24HourClock }: { is24HourClock: boolean }): string {
  // The date is fixed because today can have a clock change that skips `time`.
  return is24HourClock ? time : format(parseISO(`2001-01-15T${time}`), 'h:mm a');
}
