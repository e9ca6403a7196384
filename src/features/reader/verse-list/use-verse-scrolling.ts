import { useEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getTopRowIndex, isScrolledToEnd, revealRow, scrollRowToTop, type VerseListHandle } from './list-scrolling';
import { getVerseIndex } from '../../../domain/reader/chapter-verses';
import type { ChapterVerse } from '../../../domain/verse';
import type { ReaderTypography } from '../text-settings/use-reader-typography';
import type { PositionTracker } from '../use-position-tracker';

interface VerseScrollingOptions {
  verses: readonly ChapterVerse[];
  typography: ReaderTypography;
  position: PositionTracker;
  lastSelectedVerseId: number | null;
  spokenVerseId: number | null;
  flashedVerseId: number | null;
  obscuredHeight: number;
}

interface ScrollingProps {
  ref: RefObject<VerseListHandle | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Returns an effect cleanup. Android runs a scroll command before the layout changes of the same frame,
 * so a scroll that depends on those changes must wait for the next frame.
 */
function runOnNextFrame(callback: () => void): () => void {
  const frameId = requestAnimationFrame(callback);
  return () => cancelAnimationFrame(frameId);
}

/** Returns the FlashList props that track the position and keep the selected, spoken or flashed verse in view. */
export function useVerseScrolling({
  verses,
  typography,
  position,
  lastSelectedVerseId,
  spokenVerseId,
  flashedVerseId,
  obscuredHeight,
}: VerseScrollingOptions): ScrollingProps {
  const listRef = useRef<VerseListHandle>(null);
  const isMotionReduced = useReducedMotion();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (!listRef.current) return;
    const topIndex = getTopRowIndex(listRef.current);
    // The last verses cannot scroll to the top, so one that the Reader opened at remains the position.
    if (isScrolledToEnd(nativeEvent) && getVerseIndex(verses, position.getTopVerseId()) > topIndex) return;
    const topVerse = verses[topIndex];
    if (topVerse) position.setTopVerseId(topVerse.id);
  }

  const previousTypographyRef = useRef(typography);
  useEffect(() => {
    if (previousTypographyRef.current === typography) return;
    previousTypographyRef.current = typography;
    const list = listRef.current;
    const topIndex = getVerseIndex(verses, position.getTopVerseId());
    if (list && topIndex > 0) return runOnNextFrame(() => scrollRowToTop(list, topIndex));
  }, [typography, verses, position]);

  // Only verse 1 does not open at the top: it follows the heading, where a long Psalm title can push it out of view.
  const flashedFirstVerseId = flashedVerseId === verses[0]?.id ? flashedVerseId : null;
  // A selection takes priority, so that speech does not scroll the selected verse out of view.
  const followedVerseId = lastSelectedVerseId ?? spokenVerseId ?? flashedFirstVerseId;
  const alignment = lastSelectedVerseId === null && spokenVerseId !== null ? 'start' : 'nearest';
  useEffect(() => {
    const list = listRef.current;
    if (!list || followedVerseId === null) return;
    const index = getVerseIndex(verses, followedVerseId);
    return runOnNextFrame(() => revealRow(list, index, { obscuredHeight, alignment, animated: !isMotionReduced }));
  }, [verses, followedVerseId, alignment, obscuredHeight, isMotionReduced]);

  return { ref: listRef, onScroll: handleScroll };
}
