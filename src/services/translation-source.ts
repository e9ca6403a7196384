import type { Translation, TranslationVerse } from '../domain/translation-contract';

/** `invalid-response` covers invalid JSON, a schema mismatch, an empty chapter and a response for another chapter. */
export type TranslationFailure = 'not-configured' | 'network-error' | 'timeout' | 'http-error' | 'invalid-response';

export class TranslationSourceError extends Error {
  override readonly name = 'TranslationSourceError';
  readonly failure: TranslationFailure;

  constructor(failure: TranslationFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

/** Each call makes at most one request, and rejects with a `TranslationSourceError` when it fails. */
export interface TranslationSource {
  listTranslations(): Promise<Translation[]>;
  /** Resolves with at least one verse, in ascending order of the translation's own verse numbers. */
  getChapter(translationId: string, bookId: number, chapter: number): Promise<TranslationVerse[]>;
}
