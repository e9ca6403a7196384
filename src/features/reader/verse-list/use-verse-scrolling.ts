import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getTopRowIndex, revealRow, scrollRowToTop, type VerseListHandle } from './list-scrolling';
import { getVerseIndex } from '../../../domain/reader/chapter-verses';
import type { ScrollAlignment } from '../../../domain/reader/scroll-offset';
import type { ChapterVerse } from '../../../domain/verse';
import type { ReaderTypography } from '../text-settings/use-reader-typography';
import type { PositionTracker } from '../use-position-tracker';

interface VerseScrollingOptions {
  verses: readonly ChapterVerse[];
  typography: ReaderTypography;
  position: PositionTracker;
  lastSelectedVerseId: number | null;
  spokenVerseId: number | null;
  obscuredHeight: number;
}

interface ScrollingProps extends Pick<FlashListProps<ChapterVerse>, 'initialScrollIndex' | 'getItemType' | 'onScroll'> {
  ref: RefObject<VerseListHandle | null>;
}

/**
 * Returns an effect cleanup. Android runs a scroll command before the layout changes of the same frame,
 * so a scroll that depends on those changes must wait for the next frame.
 */
function runOnNextFrame(callback: () => void): () => void {
  const frameId = requestAnimationFrame(callback);
  return () => cancelAnimationFrame(frameId);
}

/** Returns the FlashList props that restore and track the position, and keep the selected or spoken verse in view. */
export function useVerseScrolling({
  verses,
  typography,
  position,
  lastSelectedVerseId,
  spokenVerseId,
  obscuredHeight,
}: VerseScrollingOptions): ScrollingProps {
  const listRef = useRef<VerseListHandle>(null);
  const isMotionReduced = useReducedMotion();
  const [initialIndex] = useState(() => getVerseIndex(verses, position.getTopVerseId()));

  // FlashList estimates a row's height from the measured rows of its type, and 2.0.2 misplaces initialScrollIndex
  // when the estimates above that row change during the first layout. A separate type keeps them constant.
  const getItemType = useCallback(
    (_verse: ChapterVerse, index: number) => (index < initialIndex ? 'preceding-verse' : 'verse'),
    [initialIndex],
  );

  function handleScroll(): void {
    const topVerse = listRef.current && verses[getTopRowIndex(listRef.current)];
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

  const revealVerse = useEffectEvent((verseId: number, alignment: ScrollAlignment) => {
    if (!listRef.current) return;
    revealRow(listRef.current, getVerseIndex(verses, verseId), {
      obscuredHeight,
      alignment,
      animated: !isMotionReduced,
    });
  });
  // A selection takes priority, so that speech does not scroll the selected verse out of view.
  const followedVerseId = lastSelectedVerseId ?? spokenVerseId;
  const alignment = lastSelectedVerseId === null ? 'start' : 'nearest';
  useEffect(() => {
    if (followedVerseId !== null) return runOnNextFrame(() => revealVerse(followedVerseId, alignment));
  }, [followedVerseId, alignment, obscuredHeight]);

  return {
    ref: listRef,
    // Index 0 would scroll the chapter heading out of view.
    initialScrollIndex: initialIndex > 0 ? initialIndex : undefined,
    getItemType,
    onScroll: handleScroll,
  };
}
