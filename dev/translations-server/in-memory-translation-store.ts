import { memoize } from 'es-toolkit/function';

import { SOURCE_TRANSLATIONS } from '../../server/sources';
import type { TranslationStore } from '../../server/translation-store';

const getSourceVerses = memoize(
  (translationId: string) => SOURCE_TRANSLATIONS.find(({ id }) => id === translationId)?.readVerses() ?? [],
);

/** The fixed responses of the fake server and of `FakeTranslationSource`, read from the pinned text packages. */
export const inMemoryTranslationStore: TranslationStore = {
  async listTranslations() {
    return SOURCE_TRANSLATIONS.map(({ id, name }) => ({ id, name }));
  },

  async listChapterVerses({ translationId, bookId, chapter }) {
    return getSourceVerses(translationId)
      .filter((sourceVerse) => sourceVerse.bookId === bookId && sourceVerse.chapter === chapter)
      .map(({ verse, text }) => ({ verse, text }));
  },
};
