import type { ChapterRequest, Translation, TranslationVerse } from '../src/domain/translation-contract';

/** The data behind the HTTP routes. */
export interface TranslationStore {
  listTranslations(): Promise<Translation[]>;
  /** Resolves with an empty array when the translation or the chapter does not exist. */
  listChapterVerses(request: ChapterRequest): Promise<TranslationVerse[]>;
}
