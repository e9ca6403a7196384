import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';

import { scrollRowToTop, type VerseListHandle } from './list-scrolling';
import type { ChapterVerse } from '../../../domain/verse';

type InitialScrollProps = Pick<
  FlashListProps<ChapterVerse>,
  'initialScrollIndex' | 'getItemType' | 'onCommitLayoutEffect' | 'style' | 'drawDistance' | 'onLoad'
>;

/**
 * A row's offset changes as FlashList measures the rows above it. While `initialScrollIndex` is set, version 2.0.2
 * repeats each scroll from a zero-delay timer, with an offset that is outdated by then, and the text jumps.
 *
 * - `first-layout`: the only render with `initialScrollIndex`.
 * - `hidden`: the list is transparent until the timers of that render have run.
 * - `correcting`: this hook keeps the row at the top until FlashList resumes its own offset correction.
 */
type Phase = 'first-layout' | 'hidden' | 'correcting' | 'done';

/** The time for which FlashList pauses its offset correction after it applies `initialScrollIndex`. */
const OFFSET_CORRECTION_PAUSE_MS = 100;
/** FlashList's default on a phone. It must be explicit, because an undefined `drawDistance` keeps the previous one. */
const DRAW_DISTANCE = 250;

/** Returns the FlashList props that open the list at a row. `getInitialIndex` is called once, on mount. */
export function useInitialScroll(
  listRef: RefObject<VerseListHandle | null>,
  getInitialIndex: () => number,
): InitialScrollProps {
  const [initialIndex] = useState(getInitialIndex);
  const [phase, setPhase] = useState<Phase>('first-layout');
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    function startCorrecting(): void {
      // Reverses the outdated scroll at once. Its scroll event would make FlashList recycle the row.
      if (listRef.current) scrollRowToTop(listRef.current, initialIndex);
      setPhase('correcting');
    }
    if (phase === 'hidden') return runAfterDelay(startCorrecting, 0);
    if (phase === 'correcting') return runAfterDelay(() => setPhase('done'), OFFSET_CORRECTION_PAUSE_MS);
  }, [phase, listRef, initialIndex]);

  function handleLayoutCommit(): void {
    if (phase === 'first-layout') setPhase('hidden');
    else if (phase !== 'done' && listRef.current) scrollRowToTop(listRef.current, initialIndex);
  }

  // An initialScrollIndex of 0 would scroll the chapter heading out of view.
  if (initialIndex === 0) {
    // The rows below the viewport move no visible row, so they render after the first paint.
    return { drawDistance: hasPainted ? DRAW_DISTANCE : 0, onLoad: () => setHasPainted(true) };
  }
  return {
    drawDistance: DRAW_DISTANCE,
    initialScrollIndex: phase === 'first-layout' ? initialIndex : undefined,
    // FlashList estimates a row's height from the measured rows of its type, and misplaces initialScrollIndex when
    // the estimates above that row change during the first layout. A separate type keeps them constant.
    getItemType: (_verse, index) => (index < initialIndex ? 'preceding-verse' : 'verse'),
    onCommitLayoutEffect: handleLayoutCommit,
    style: { opacity: phase === 'first-layout' || phase === 'hidden' ? 0 : 1 },
  };
}

/** Returns an effect cleanup. */
function runAfterDelay(callback: () => void, delayMs: number): () => void {
  const timeout = setTimeout(callback, delayMs);
  return () => clearTimeout(timeout);
}
