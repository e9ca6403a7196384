import { useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useCallback } from 'react';

import type { ChapterLocation } from '../../domain/verse-id';

/**
 * Returns a stable function that shows another chapter in this Reader, so Back still returns to the screen
 * that opened it. `router.replace` would play the forward transition, also for the previous chapter.
 */
export function useReplaceChapter(): (location: ChapterLocation, verse?: number) => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useCallback(
    ({ bookId, chapter }, verse) =>
      navigation.replaceParams({
        bookId: String(bookId),
        chapter: String(chapter),
        ...(verse !== undefined && { verse: String(verse) }),
      }),
    [navigation],
  );
}
