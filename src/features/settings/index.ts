export { AboutScreen } from './about-screen';
export { LicensesScreen } from './licenses-screen';
export { SettingsScreen } from './settings-screen';
