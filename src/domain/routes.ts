import {
  coversWholeChapters,
  decodeVerseId,
  getSingleVerseRange,
  type ChapterLocation,
  type VerseRange,
} from './verse-id';

// Features open each other's screens through these paths, so navigation adds no import between features.

export function buildChapterPath({ bookId, chapter }: ChapterLocation): string {
  return `/read/${bookId}/${chapter}`;
}

export function buildVersePath(verseId: number): string {
  return buildRangePath(getSingleVerseRange(verseId));
}

/** Returns the Reader path for `range`. A range that crosses chapters opens at its first verse. */
export function buildRangePath(range: VerseRange): string {
  const start = decodeVerseId(range.startVerseId);
  const end = decodeVerseId(range.endVerseId);
  if (coversWholeChapters(range)) return buildChapterPath(start);
  const startPath = `${buildChapterPath(start)}?verse=${start.verse}`;
  const endsLaterInChapter = end.chapter === start.chapter && end.verse > start.verse;
  return endsLaterInChapter ? `${startPath}&endVerse=${end.verse}` : startPath;
}

export function buildNotePath(verseId: number): string {
  return `/note/${verseId}`;
}

/** `verseIds` are bundled verse ids. */
export function buildStudyCardPath(verseIds: readonly number[], translationId: string): string {
  return `/card?verseIds=${verseIds.join(',')}&translationId=${translationId}`;
}

/** `verseIds` are bundled verse ids. */
export function buildComparePath(verseIds: readonly number[]): string {
  return `/compare?verseIds=${verseIds.join(',')}`;
}

export function buildRelatedVersesPath(verseId: number): string {
  return `/related/${verseId}`;
}

export function buildDailyVersePath(localDate: string): string {
  return `/today?date=${localDate}`;
}

export function buildJournalEntryPath(localDate: string): string {
  return `/reflection/${localDate}`;
}
