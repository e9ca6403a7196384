import { readKjvVerses } from './kjv';
import type { SourceVerse } from './source-verse';
import { readWebVerses } from './web';
import type { Translation } from '../../src/domain/translation-contract';

export { readKjvVerses, readWebVerses, type SourceVerse };

export interface SourceTranslation extends Translation {
  readVerses(): SourceVerse[];
}

export const SOURCE_TRANSLATIONS: readonly SourceTranslation[] = [
  { id: 'kjv', name: 'King James Version', readVerses: readKjvVerses },
  { id: 'web', name: 'World English Bible', readVerses: readWebVerses },
];
