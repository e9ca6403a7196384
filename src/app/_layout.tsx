export { RootLayout as default } from '../features/shell';

// Puts the tabs under a screen that a cold-start deep link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
