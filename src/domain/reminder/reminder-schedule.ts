import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { set } from 'date-fns/set';

import { listDailyVerses, type DailyVerse } from '../daily-verse/daily-verse';
import { formatLocalDate } from '../local-date';
import { formatVerseReference } from '../reference-format';
import { buildDailyVersePath } from '../routes';
import type { Settings } from '../settings';
import type { Reminder } from './reminder';
import { parseTimeOfDay } from './reminder-time';

export type ReminderPreferences = Pick<Settings, 'reminderEnabled' | 'reminderTime' | 'reminderShowsVerse'>;

/** iOS keeps at most 64 pending notifications. */
const DATED_REMINDER_COUNT = 60;

/** Android delivers an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MINUTES = 60;

const REMINDER_TITLE = 'Daily Reflection';

/**
 * Returns every reminder that must be pending at `now`, soonest first.
 * A repeating notification has fixed text, so showing each day's reference takes one dated reminder per day.
 */
export function buildReminders(preferences: ReminderPreferences, now: Date): Reminder[] {
  const { reminderEnabled, reminderTime, reminderShowsVerse } = preferences;
  if (!reminderEnabled) return [];
  if (!reminderShowsVerse) return [buildRepeatingReminder(reminderTime)];

  const startDate = formatLocalDate(getTriggerTime(now, reminderTime) > now ? now : addDays(now, 1));
  return listDailyVerses(startDate, DATED_REMINDER_COUNT).map((verse) => buildDatedReminder(verse, reminderTime));
}

/** Returns the id of today's reminder while its time has passed and its delivery can still be delayed, or else null. */
export function findDueReminderId(preferences: ReminderPreferences, now: Date): string | null {
  const { reminderEnabled, reminderTime, reminderShowsVerse } = preferences;
  const triggerTime = getTriggerTime(now, reminderTime);
  const isDue = triggerTime <= now && differenceInMinutes(now, triggerTime) < MAX_DELIVERY_DELAY_MINUTES;
  if (!reminderEnabled || !isDue) return null;
  return buildReminderId(reminderShowsVerse ? formatLocalDate(now) : null, reminderTime);
}

function getTriggerTime(day: Date, time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return set(day, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

/** `date` is null for the repeating reminder. The id includes `time`, so it also tells when a pending reminder fires. */
function buildReminderId(date: string | null, time: string): string {
  return `reminder-${date ?? 'daily'}-${time}`;
}

function buildRepeatingReminder(time: string): Reminder {
  return {
    id: buildReminderId(null, time),
    title: REMINDER_TITLE,
    body: "Time for today's reflection",
    path: '/today',
    trigger: { type: 'daily', ...parseTimeOfDay(time) },
  };
}

function buildDatedReminder({ date, verseId }: DailyVerse, time: string): Reminder {
  return {
    id: buildReminderId(date, time),
    title: REMINDER_TITLE,
    body: `Today's verse is ${formatVerseReference(verseId)}`,
    path: buildDailyVersePath(date),
    trigger: { type: 'dated', date, ...parseTimeOfDay(time) },
  };
}
