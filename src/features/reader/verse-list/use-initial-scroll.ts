import type { FlashListProps } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { isNearEnd, ROUNDING_TOLERANCE, type VerseListHandle } from './list-scrolling';
import type { ChapterVerse } from '../../../domain/verse';

type InitialScrollProps = Pick<
  FlashListProps<ChapterVerse>,
  | 'initialScrollIndex'
  | 'initialScrollIndexParams'
  | 'getItemType'
  | 'drawDistance'
  | 'onLoad'
  | 'onCommitLayoutEffect'
  | 'style'
>;

/** The time for which FlashList pauses its offset correction after it applies `initialScrollIndex`. */
const OFFSET_CORRECTION_PAUSE_MS = 100;
/** FlashList's default on a phone. It must be explicit, because an undefined `drawDistance` keeps the previous one. */
const DRAW_DISTANCE = 250;

/**
 * Returns the FlashList props that open the list at a row. `getInitialIndex` is called once, on mount.
 *
 * Measuring a row above the initial one moves the text until FlashList resumes its offset correction. Until then, no
 * row outside the viewport renders. Near the end of a chapter the viewport needs such rows, so the list stays hidden.
 */
export function useInitialScroll(
  listRef: RefObject<VerseListHandle | null>,
  getInitialIndex: () => number,
): InitialScrollProps {
  const [initialIndex] = useState(getInitialIndex);
  const [isCorrectionPaused, setIsCorrectionPaused] = useState(true);
  const [showsPrecedingRows, setShowsPrecedingRows] = useState(false);
  const handleLoad = useDebouncedCallback(() => setIsCorrectionPaused(false), OFFSET_CORRECTION_PAUSE_MS);

  function handleLayoutCommit(): void {
    if (isCorrectionPaused && listRef.current && isNearEnd(listRef.current, initialIndex)) setShowsPrecedingRows(true);
  }

  // An initialScrollIndex of 0 would scroll the chapter heading out of view.
  if (initialIndex === 0) return { drawDistance: DRAW_DISTANCE };
  return {
    initialScrollIndex: initialIndex,
    initialScrollIndexParams: { viewOffset: ROUNDING_TOLERANCE },
    // FlashList estimates a row's height from the measured rows of its type, and misplaces initialScrollIndex when
    // the estimates above that row change during the first layout. A separate type keeps them constant.
    getItemType: (_verse, index) => (index < initialIndex ? 'preceding-verse' : 'verse'),
    drawDistance: isCorrectionPaused ? 0 : DRAW_DISTANCE,
    onLoad: handleLoad,
    onCommitLayoutEffect: handleLayoutCommit,
    style: { opacity: isCorrectionPaused && showsPrecedingRows ? 0 : 1 },
  };
}
