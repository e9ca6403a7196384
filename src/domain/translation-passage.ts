import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { formatChapterReference, formatSelectionReference } from './reference-format';
import { buildChapterRequestPath, type ChapterRequest } from './translation-contract';
import type { Chapter, ChapterVerse } from './verse';
import { decodeVerseId } from './verse-id';
import { getTranslationVerseId } from './versification';

// `verseIds` are bundled verse ids throughout this file.

/** A selection of verses in one translation. */
export interface TranslationPassage {
  translationId: string;
  /** In the translation's own numbering. */
  reference: string;
  /** In the translation's order, without the verses that it omits. */
  verses: ChapterVerse[];
}

/** Returns the chapters of `translationId` that hold `verseIds`. A selection from one chapter can map to two. */
export function listChapterRequests(translationId: string, verseIds: readonly number[]): ChapterRequest[] {
  const requests = listTranslationVerseIds(translationId, verseIds).map((verseId) => {
    const { bookId, chapter } = decodeVerseId(verseId);
    return { translationId, bookId, chapter };
  });
  return uniqBy(requests, buildChapterRequestPath);
}

/** `chapters` must cover `listChapterRequests(translationId, verseIds)`, in any order. */
export function extractPassage(
  translationId: string,
  verseIds: readonly number[],
  chapters: readonly Chapter[],
): TranslationPassage {
  const chapterVerses = sortBy(chapters, ['bookId', 'chapter']).flatMap(({ verses }) => verses);
  return {
    translationId,
    reference: formatTranslationReference(translationId, verseIds),
    verses: chapterVerses.filter(({ id, isOmitted }) => !isOmitted && verseIds.includes(id)),
  };
}

/** Formats `verseIds` as `translationId` numbers them: "Romans 14:23–24" or "Romans 14:23; Romans 16:25". */
export function formatTranslationReference(translationId: string, verseIds: readonly number[]): string {
  const verseIdsByChapter = groupBy(listTranslationVerseIds(translationId, verseIds), (verseId) =>
    formatChapterReference(decodeVerseId(verseId)),
  );
  return Object.values(verseIdsByChapter).map(formatSelectionReference).join('; ');
}

function listTranslationVerseIds(translationId: string, verseIds: readonly number[]): number[] {
  return verseIds.map((verseId) => getTranslationVerseId(translationId, verseId)).sort((left, right) => left - right);
}
