import { inMemoryTranslationStore } from '../../dev/translations-server/in-memory-translation-store';
import {
  buildChapterRequestPath,
  TRANSLATIONS_PATH,
  type Translation,
  type TranslationVerse,
} from '../../src/domain/translation-contract';
import {
  TranslationSourceError,
  type TranslationFailure,
  type TranslationSource,
} from '../../src/services/translation-source';

/** Serves the responses of the fake translations server with no socket and no timer. */
export class FakeTranslationSource implements TranslationSource {
  /** The HTTP path of each call, in order. */
  readonly requestPaths: string[] = [];
  /** While set, every call rejects with this failure. */
  failure: TranslationFailure | null = null;
  private responsesResumed = Promise.resolve();

  /** Keeps later calls pending until the returned function is called. */
  pauseResponses(): () => void {
    let resumeResponses = (): void => {};
    this.responsesResumed = new Promise((resolve) => {
      resumeResponses = resolve;
    });
    return resumeResponses;
  }

  async listTranslations(): Promise<Translation[]> {
    await this.simulateRequest(TRANSLATIONS_PATH);
    return inMemoryTranslationStore.listTranslations();
  }

  async getChapter(translationId: string, bookId: number, chapter: number): Promise<TranslationVerse[]> {
    const request = { translationId, bookId, chapter };
    const path = buildChapterRequestPath(request);
    await this.simulateRequest(path);
    const verses = await inMemoryTranslationStore.listChapterVerses(request);
    if (verses.length === 0) throw new TranslationSourceError('http-error', `GET ${path} returned status 404`);
    return verses;
  }

  private async simulateRequest(path: string): Promise<void> {
    this.requestPaths.push(path);
    await this.responsesResumed;
    if (this.failure) throw new TranslationSourceError(this.failure, `GET ${path} failed: ${this.failure}`);
  }
}
