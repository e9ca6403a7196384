import type { WidgetStore } from '../../services/widget-store';

/** Each platform has its own file, because the iOS layout imports SwiftUI views that Android does not register. */
export function createWidgetStore(): WidgetStore;
