import { router } from 'expo-router';

import type { ChapterLocation } from '../../domain/verse-id';

/**
 * Shows another chapter in the focused Reader, so Back still returns to the screen that opened it.
 * `router.replace` would play the forward transition, also for the previous chapter.
 */
export function replaceChapter({ bookId, chapter }: ChapterLocation): void {
  router.setParams({
    bookId: String(bookId),
    chapter: String(chapter),
    verse: undefined,
    endVerse: undefined,
    planDay: undefined,
    passageIndex: undefined,
  });
}
