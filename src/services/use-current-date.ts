import { useEffect, useState } from 'react';

import { useAppStateChange } from './use-app-state-change';
import { formatLocalDate } from '../domain/local-date';

const MINUTE_MS = 60_000;

/** Returns the local calendar date as YYYY-MM-DD, and re-renders when it changes. */
export function useCurrentDate(): string {
  const [currentDate, setCurrentDate] = useState(() => formatLocalDate(Date.now()));
  useAppStateChange(() => setCurrentDate(formatLocalDate(Date.now())));

  // A check at each minute boundary covers midnight, and also a clock or time zone change while the app is open.
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleCheck(): void {
      timeout = setTimeout(
        () => {
          setCurrentDate(formatLocalDate(Date.now()));
          scheduleCheck();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleCheck();
    return () => clearTimeout(timeout);
  }, []);

  return currentDate;
}
