import type { Translation } from '../../domain/translation-contract';
import { BUNDLED_TRANSLATION_ID } from '../../domain/verse';

export const BUNDLED_TRANSLATION: Translation = { id: BUNDLED_TRANSLATION_ID, name: 'American Standard Version' };
