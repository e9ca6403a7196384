import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FetchFailureBanner } from './fetch-failure-banner';
import type { TranslationFallback } from '../../data/translations/use-displayed-chapter';
import { BUNDLED_TRANSLATION_ID, formatTranslationLabel } from '../../domain/verse';

interface TranslationFallbackBannerProps {
  fallback: TranslationFallback | null;
}

export function TranslationFallbackBanner({ fallback }: TranslationFallbackBannerProps): ReactElement | null {
  if (!fallback) return null;
  return (
    <FetchFailureBanner
      failedFetch={fallback}
      resourceName={`the ${formatTranslationLabel(fallback.translationId)}`}
      fallbackMessage={`Showing the ${formatTranslationLabel(BUNDLED_TRANSLATION_ID)}.`}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 16, marginBottom: 4 },
});
