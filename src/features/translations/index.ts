export { CompareScreen } from './compare-screen';
export { OnlineTranslationsRow } from './online-translations-row';
export { RenumberingBanner } from './renumbering-banner';
export { TranslationFallbackBanner } from './translation-fallback-banner';
export { TranslationSelector } from './translation-selector';
