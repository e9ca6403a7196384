export { ReaderScreen } from './reader-screen';
export { ReaderTextPreview } from './text-settings/reader-text-preview';
export { TextSettingsControls } from './text-settings/text-settings-controls';
