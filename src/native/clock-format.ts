import { getCalendars } from 'expo-localization';

/** Reads the system's 24-hour setting, which the time picker follows and a locale alone does not determine. */
export function is24HourClock(): boolean {
  const [calendar] = getCalendars();
  return calendar.uses24hourClock === true;
}
