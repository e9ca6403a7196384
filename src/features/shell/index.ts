export { CorruptionBanner } from './corruption-banner';
export { RootLayout } from './root-layout';
export { StartupGate, type StartupProps } from './startup-gate';
export { TabLayout } from './tab-layout';
