export { resetWidgets } from './widget-sync';
