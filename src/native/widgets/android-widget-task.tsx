import { registerWidgetTaskHandler, type WidgetInfo, type WidgetRepresentation } from 'react-native-android-widget';

import { findSnapshot } from './android-snapshot-storage';
import { MediumAndroidWidget, SmallAndroidWidget } from './android-widget-layouts';
import { buildWidgetContent } from './widget-content';
import { WIDGET_THEMES } from './widget-themes';
import { formatLocalDate } from '../../domain/local-date';

// Both must equal a widget's `name` in app.config.ts.
export const SMALL_WIDGET_NAME = 'DailyVerseSmall';
export const MEDIUM_WIDGET_NAME = 'DailyVerseMedium';

/** Renders the stored snapshot for the current date. The launcher shows the variant for the system color scheme. */
export function renderAndroidWidget({ widgetName, height }: WidgetInfo): WidgetRepresentation {
  const content = buildWidgetContent(findSnapshot(formatLocalDate(new Date())));
  const Layout = widgetName === SMALL_WIDGET_NAME ? SmallAndroidWidget : MediumAndroidWidget;
  return {
    light: <Layout content={content} theme={WIDGET_THEMES.light} height={height} />,
    dark: <Layout content={content} theme={WIDGET_THEMES.dark} height={height} />,
  };
}

/** Android runs the task headless, with no React tree and no `Services`, when it adds, resizes or updates a widget. */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => renderWidget(renderAndroidWidget(widgetInfo)));
}
