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
 * Starts each page load at `START_TIME`, and disables timeouts above `MAX_TIMEOUT_MS` so that a transient state
 * persists. The clock keeps running, because use-debounce never fires while `Date.now()` is constant.
 * Playwright's clock does not fit: its `requestAnimationFrame` lags the real frames that `waitForStableLayout` counts.
 */
export async function installClock(context: BrowserContext): Promise<void> {
  await context.addInitScript(setStartTime, START_TIME.getTime());
  await context.addInitScript(disableLongTimeouts, MAX_TIMEOUT_MS);
}

/** Runs in the page. */
function setStartTime(startTimestamp: number): void {
  Date.now = () => startTimestamp + Math.floor(performance.now());
  window.Date = new Proxy(Date, {
    construct: (target, dateArguments, newTarget) =>
      Reflect.construct(target, dateArguments.length === 0 ? [Date.now()] : dateArguments, newTarget),
  });
}

/** Runs in the page. */
function disableLongTimeouts(maxTimeoutMs: number): void {
  window.setTimeout = new Proxy(window.setTimeout, {
    apply: (target, _receiver, [handler, timeoutMs, ...handlerArguments]) =>
      target(timeoutMs > maxTimeoutMs ? () => undefined : handler, timeoutMs, ...handlerArguments),
  });
}
