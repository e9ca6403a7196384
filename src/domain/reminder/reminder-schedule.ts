import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { listDailyVerses, type DailyVerse } from '../daily-verse/daily-verse';
import { formatLocalDate } from '../local-date';
import { formatVerseReference } from '../reference-format';
import { buildDailyVersePath } from '../routes';
import type { Settings } from '../settings';
import type { Reminder } from './reminder';
import { parseTimeOfDay, type TimeOfDay } from './reminder-time';

export type ReminderPreferences = Pick<Settings, 'reminderEnabled' | 'reminderTime' | 'reminderShowsVerse'>;

/** iOS keeps at most 64 pending notifications. */
export const DATED_REMINDER_COUNT = 60;

const REMINDER_TITLE = 'Daily Reflection';

/**
 * Returns every reminder that must be pending at `now`, soonest first.
 * A repeating notification has fixed text, so showing each day's reference takes one dated reminder per day.
 */
export function buildReminders(preferences: ReminderPreferences, now: Date): Reminder[] {
  if (!preferences.reminderEnabled) return [];
  const timeOfDay = parseTimeOfDay(preferences.reminderTime);
  if (!preferences.reminderShowsVerse) return [buildRepeatingReminder(timeOfDay)];

  const dailyVerses = listDailyVerses(getNextReminderDate(timeOfDay, now), DATED_REMINDER_COUNT);
  return dailyVerses.map((dailyVerse) => buildDatedReminder(dailyVerse, timeOfDay));
}

function getNextReminderDate({ hour, minute }: TimeOfDay, now: Date): string {
  const triggerTimeToday = set(now, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
  return formatLocalDate(triggerTimeToday > now ? now : addDays(now, 1));
}

function buildRepeatingReminder(timeOfDay: TimeOfDay): Reminder {
  return {
    id: 'reminder-daily',
    title: REMINDER_TITLE,
    body: "Time for today's reflection",
    path: '/today',
    trigger: { type: 'daily', ...timeOfDay },
  };
}

/** The id depends only on `date`, so a new time or time zone replaces the reminder for that date. */
function buildDatedReminder({ date, verseId }: DailyVerse, timeOfDay: TimeOfDay): Reminder {
  return {
    id: `reminder-${date}`,
    title: REMINDER_TITLE,
    body: `Today's verse is ${formatVerseReference(verseId)}`,
    path: buildDailyVersePath(date),
    trigger: { type: 'dated', date, ...timeOfDay },
  };
}
