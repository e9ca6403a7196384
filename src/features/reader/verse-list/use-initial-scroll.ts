import type { FlashListProps } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useEffect, useState, type RefObject } from 'react';

import { holdRowAtTop, type VerseListHandle } from './list-scrolling';
import { ROUNDING_TOLERANCE } from '../../../domain/reader/scroll-offset';
import type { ChapterVerse } from '../../../domain/verse';

type InitialScrollProps = Partial<FlashListProps<ChapterVerse>>;

/** The time for which FlashList pauses its offset correction after it applies `initialScrollIndex`. */
const OFFSET_CORRECTION_PAUSE_MS = 100;
/** FlashList's default on a phone. It must be explicit, because an undefined `drawDistance` keeps the previous one. */
const DRAW_DISTANCE = 250;
/** The number of unmeasured rows that `DRAW_DISTANCE` adds above the viewport. */
const PRECEDING_ROW_COUNT = 2;

/**
 * Returns the FlashList props that open the list at a row. `getInitialIndex` is called once, on mount.
 *
 * Measuring the rows above that row moves it. Usually they render later, when FlashList's offset correction has resumed
 * and hides the move. When `needsPrecedingRows`, they render first, and the list is transparent until it has settled.
 */
export function useInitialScroll(
  listRef: RefObject<VerseListHandle | null>,
  verses: readonly ChapterVerse[],
  getInitialIndex: () => number,
): InitialScrollProps {
  const [initialIndex] = useState(getInitialIndex);
  const [rendersPrecedingRows, setRendersPrecedingRows] = useState(false);
  const [phase, setPhase] = useState<'loading' | 'settling' | 'settled'>('loading');

  useEffect(() => {
    const list = listRef.current;
    if (phase !== 'settling' || !list) return;
    if (rendersPrecedingRows) return holdRowAtTop(list, initialIndex, () => setPhase('settled'));
    const timeout = setTimeout(() => setPhase('settled'), OFFSET_CORRECTION_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [phase, rendersPrecedingRows, listRef, initialIndex]);

  function handleLayoutCommit(): void {
    const list = listRef.current;
    if (phase === 'loading' && list && needsPrecedingRows(list, verses, initialIndex)) setRendersPrecedingRows(true);
  }

  // An initialScrollIndex of 0 would scroll the chapter heading out of view.
  if (initialIndex === 0) return { drawDistance: DRAW_DISTANCE };
  return {
    initialScrollIndex: initialIndex,
    initialScrollIndexParams: { viewOffset: ROUNDING_TOLERANCE },
    // FlashList estimates a row's height from the measured rows of its type, and misplaces initialScrollIndex when
    // the estimates above that row change during the first layout. A separate type keeps them constant.
    getItemType: (_verse, index) => (index < initialIndex ? 'preceding-verse' : 'verse'),
    drawDistance: rendersPrecedingRows || phase === 'settled' ? DRAW_DISTANCE : 0,
    style: { opacity: rendersPrecedingRows && phase !== 'settled' ? 0 : 1 },
    onCommitLayoutEffect: handleLayoutCommit,
    onLoad: () => setPhase('settling'),
  };
}

/**
 * True when the rows above `index` are in view, near the end of a chapter. Also true when they may be taller than the
 * viewport, because offset correction loses a row that moves that far.
 */
function needsPrecedingRows(list: VerseListHandle, verses: readonly ChapterVerse[], index: number): boolean {
  const row = list.getLayout(index);
  const rowText = verses[index]?.text;
  if (!row || !rowText) return true;

  const viewportHeight = list.getWindowSize().height;
  const remainingHeight = list.getChildContainerDimensions().height - row.y;
  const precedingVerses = verses.slice(0, index).slice(-PRECEDING_ROW_COUNT);
  const precedingHeight = (sumBy(precedingVerses, ({ text }) => text.length) * row.height) / rowText.length;
  return remainingHeight <= viewportHeight + ROUNDING_TOLERANCE || precedingHeight > viewportHeight;
}
