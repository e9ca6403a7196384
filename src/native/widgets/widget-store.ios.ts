import { createWidget } from 'expo-widgets';

import { IosWidgetLayout } from './ios-widget-layout';
import { buildWidgetContent } from './widget-content';
import { WIDGET_THEMES } from './widget-themes';
import { parseLocalDate } from '../../domain/local-date';
import type { WidgetStore } from '../../services/widget-store';

/** Must equal the widget's `name` in app.config.ts. */
const WIDGET_NAME = 'DailyVerse';

export function createWidgetStore(): WidgetStore {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    async writeSnapshots(snapshots) {
      if (snapshots.length === 0) {
        // An empty timeline would give WidgetKit no entry to replace the visible one with.
        widget.updateSnapshot({ content: buildWidgetContent(undefined), themes: WIDGET_THEMES });
        return;
      }
      widget.updateTimeline(
        snapshots.map((snapshot) => ({
          date: parseLocalDate(snapshot.date),
          props: { content: buildWidgetContent(snapshot), themes: WIDGET_THEMES },
        })),
      );
    },
  };
}
