import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { buildTopicPath, type TopicLocation } from '../../domain/topics/topic';

/**
 * Returns a function that opens a topic above the calling screen, at most once until that screen regains focus.
 * `router.navigate` ignores a double tap, but would replace a topic's screen for a link to one of its own subtopics.
 */
export function usePushTopic(): (location: TopicLocation) => void {
  const hasPushedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasPushedRef.current = false;
    }, []),
  );
  return (location) => {
    if (hasPushedRef.current) return;
    hasPushedRef.current = true;
    router.push(buildTopicPath(location));
  };
}
