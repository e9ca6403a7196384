import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatTranslationReference } from '../../domain/translation-passage';
import { BUNDLED_TRANSLATION_ID, formatTranslationLabel } from '../../domain/verse';
import type { VerseRange } from '../../domain/verse-id';
import { listRenumberedVerseIds } from '../../domain/versification';
import { Banner } from '../../ui/banner';

interface RenumberingBannerProps {
  translationId: string;
  /** In the bundled numbering. */
  range: VerseRange;
  style?: StyleProp<ViewStyle>;
}

/** Explains why a link to `range` shows other verse numbers. Renders nothing when the numbers are the same. */
export function RenumberingBanner({ translationId, range, style }: RenumberingBannerProps): ReactElement | null {
  const verseIds = listRenumberedVerseIds(translationId, range);
  const bundledReference = formatTranslationReference(BUNDLED_TRANSLATION_ID, verseIds);
  const translationReference = formatTranslationReference(translationId, verseIds);
  if (translationReference === bundledReference) return null;

  const label = formatTranslationLabel(translationId);
  return (
    <Banner
      icon={Info}
      message={`The ${label} numbers ${bundledReference} as ${translationReference}.`}
      style={style}
    />
  );
}
