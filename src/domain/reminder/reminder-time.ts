export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Parses `time` (HH:mm). */
export function parseTimeOfDay(time: string): TimeOfDay {
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/** Formats `time` (HH:mm) as "7:30 PM" or "19:30". `locale` defaults to the device's locale. */
export function formatTimeOfDay(time: string, locale?: string): string {
  // UTC has no clock changes, so every time of day exists in it.
  return new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}
