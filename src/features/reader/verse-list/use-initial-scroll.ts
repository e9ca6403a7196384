import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';

import { ROUNDING_TOLERANCE, scrollRowToTop, type VerseListHandle } from './list-scrolling';
import type { ChapterVerse } from '../../../domain/verse';

type InitialScrollProps = Pick<
  FlashListProps<ChapterVerse>,
  'initialScrollIndex' | 'initialScrollIndexParams' | 'getItemType' | 'onLoad' | 'style'
>;

/**
 * Returns the FlashList props that open the list at a row. `getInitialIndex` is called once, on mount.
 *
 * FlashList measures the rows above that row after its first paint. They move it, and tall ones move it too far for
 * FlashList's offset correction. The list is therefore transparent until the row has stayed at the top for a frame.
 */
export function useInitialScroll(
  listRef: RefObject<VerseListHandle | null>,
  getInitialIndex: () => number,
): InitialScrollProps {
  const [initialIndex] = useState(getInitialIndex);
  const [phase, setPhase] = useState<'loading' | 'settling' | 'visible'>('loading');

  useEffect(() => {
    const list = listRef.current;
    if (phase === 'settling' && list) return holdRowAtTop(list, initialIndex, () => setPhase('visible'));
  }, [phase, listRef, initialIndex]);

  // An initialScrollIndex of 0 would scroll the chapter heading out of view.
  if (initialIndex === 0) return {};
  return {
    initialScrollIndex: initialIndex,
    initialScrollIndexParams: { viewOffset: ROUNDING_TOLERANCE },
    // FlashList estimates a row's height from the measured rows of its type, and misplaces initialScrollIndex when
    // the estimates above that row change during the first layout. A separate type keeps them constant.
    getItemType: (_verse, index) => (index < initialIndex ? 'preceding-verse' : 'verse'),
    onLoad: () => setPhase('settling'),
    style: { opacity: phase === 'visible' ? 1 : 0 },
  };
}

/** Scrolls to the row in each frame until neither it nor the list has moved since the last. Returns an effect cleanup. */
function holdRowAtTop(list: VerseListHandle, index: number, onSettled: () => void): () => void {
  let previousOffsets = '';
  let frameId = 0;

  function checkFrame(): void {
    const offsets = [list.getLayout(index)?.y, list.getAbsoluteLastScrollOffset()].join();
    if (offsets === previousOffsets) return onSettled();
    previousOffsets = offsets;
    scrollRowToTop(list, index);
    frameId = requestAnimationFrame(checkFrame);
  }

  checkFrame();
  return () => cancelAnimationFrame(frameId);
}
