import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { FetchFailureBanner } from './fetch-failure-banner';
import type { TranslationFallback } from '../../data/translations/use-displayed-chapter';
import { BUNDLED_TRANSLATION_ID, formatTranslationLabel } from '../../domain/verse';

interface TranslationFallbackBannerProps {
  fallback: TranslationFallback;
  style?: StyleProp<ViewStyle>;
}

export function TranslationFallbackBanner({ fallback, style }: TranslationFallbackBannerProps): ReactElement {
  return (
    <FetchFailureBanner
      failedFetch={fallback}
      resourceName={`the ${formatTranslationLabel(fallback.translationId)}`}
      fallbackMessage={`Showing the ${formatTranslationLabel(BUNDLED_TRANSLATION_ID)}.`}
      style={style}
    />
  );
}
