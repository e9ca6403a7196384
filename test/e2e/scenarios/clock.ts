import type { BrowserContext } from '@playwright/test';
import { subHours } from 'date-fns/subHours';

/** Saturday at 9:41 in the time zone that playwright.config.ts sets. */
const START_TIME = new Date('2027-01-09T09:41:00-05:00');

/** Above every debounce and the verse flash. Below the duration of a toast, a spoken verse and a request timeout. */
const MAX_TIMEOUT_MS = 2_500;

export function getPastTimestamp(dayCount: number, hourCount = 1): number {
  return subHours(START_TIME, dayCount * 24 + hourCount).getTime();
}

/**
 * Starts the clock at `START_TIME`, and disables timeouts above `MAX_TIMEOUT_MS` so that a transient state persists.
 * The clock keeps running, because use-debounce compares `Date.now()` values and never fires on a stopped clock.
 */
export async function installClock(context: BrowserContext): Promise<void> {
  await context.clock.install({ time: START_TIME });
  await context.addInitScript((maxTimeoutMs) => {
    const scheduleTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, timeoutMs = 0, ...handlerArguments: unknown[]) =>
        scheduleTimeout(timeoutMs > maxTimeoutMs ? () => undefined : handler, timeoutMs, ...handlerArguments),
    });
  }, MAX_TIMEOUT_MS);
}

export async function resetClock(context: BrowserContext): Promise<void> {
  await context.clock.setSystemTime(START_TIME);
}
