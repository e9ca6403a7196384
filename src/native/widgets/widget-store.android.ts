import { requestWidgetUpdate } from 'react-native-android-widget';

import { saveSnapshots } from './android-snapshot-storage';
import { MEDIUM_WIDGET_NAME, renderAndroidWidget, SMALL_WIDGET_NAME } from './android-widget-task';
import type { WidgetStore } from '../../services/widget-store';

export function createWidgetStore(): WidgetStore {
  return {
    async writeSnapshots(snapshots) {
      saveSnapshots(snapshots);
      for (const widgetName of [SMALL_WIDGET_NAME, MEDIUM_WIDGET_NAME]) {
        await requestWidgetUpdate({ widgetName, renderWidget: renderAndroidWidget });
      }
    },
  };
}
