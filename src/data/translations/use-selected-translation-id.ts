import { BUNDLED_TRANSLATION_ID } from '../../domain/verse';
import { useSetting } from '../settings/settings-queries';

/** Returns the bundled id while online translations are off. The stored choice applies again when they are on. */
export function useSelectedTranslationId(): string {
  const areOnlineTranslationsEnabled = useSetting('onlineTranslations');
  const translationId = useSetting('translationId');
  return areOnlineTranslationsEnabled ? translationId : BUNDLED_TRANSLATION_ID;
}
