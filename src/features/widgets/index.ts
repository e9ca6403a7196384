export { useWidgetSync } from './use-widget-sync';
export { resetWidgets } from './widget-sync';
