import { addDays } from 'date-fns/addDays';
import { getDayOfYear } from 'date-fns/getDayOfYear';

import { formatLocalDate, parseLocalDate } from '../local-date';
import { REFLECTION_POOL } from './reflection-pool';

export interface DailyVerse {
  /** The local calendar date, as YYYY-MM-DD. */
  date: string;
  verseId: number;
}

/** Returns the Daily Reflection verse for `localDate` (YYYY-MM-DD). */
export function getDailyVerseId(localDate: string): number {
  const dayOfYear = getDayOfYear(parseLocalDate(localDate));
  const verseId = REFLECTION_POOL[(dayOfYear - 1) % REFLECTION_POOL.length];
  if (verseId === undefined) throw new RangeError(`localDate must be a valid YYYY-MM-DD date, received "${localDate}"`);
  return verseId;
}

/** Returns the verses of `dayCount` consecutive calendar dates, beginning with `startDate` (YYYY-MM-DD). */
export function listDailyVerses(startDate: string, dayCount: number): DailyVerse[] {
  return Array.from({ length: dayCount }, (_, dayOffset) => {
    const date = formatLocalDate(addDays(parseLocalDate(startDate), dayOffset));
    return { date, verseId: getDailyVerseId(date) };
  });
}
