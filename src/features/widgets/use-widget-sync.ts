import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateWidgets } from './widget-sync';
import { formatLocalDate } from '../../domain/local-date';
import { useServices } from '../../services/services-context';
import { useAppStateChange } from '../../services/use-app-state-change';
import { useCurrentDate } from '../../services/use-current-date';

/** Rewrites the widget snapshots on open, on resume and on a new date. Mount it once, in the root layout. */
export function useWidgetSync(): void {
  const { database, widgetStore } = useServices();
  const currentDate = useCurrentDate();
  const { mutate: startSync } = useMutation({
    // This reads the clock, because a resume event arrives before currentDate is rendered again.
    mutationFn: () => updateWidgets(widgetStore, database, formatLocalDate(Date.now())),
    meta: { failureSummary: 'Couldn’t update the widgets.' },
  });

  useEffect(() => {
    startSync();
  }, [startSync, currentDate]);
  useAppStateChange((status) => {
    if (status === 'active') startSync();
  });
}
