export interface TranslationSource {
  getChapter(translationId: string, bookId: number, chapter: number): Promise<{ verse: number; text: string }[]>;
}
