import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { ROUNDING_TOLERANCE } from './list-scrolling';
import type { ChapterVerse } from '../../../domain/verse';

type InitialScrollProps = Pick<
  FlashListProps<ChapterVerse>,
  'initialScrollIndex' | 'initialScrollIndexParams' | 'getItemType' | 'drawDistance' | 'onLoad'
>;

/** The time for which FlashList pauses its offset correction after it applies `initialScrollIndex`. */
const OFFSET_CORRECTION_PAUSE_MS = 100;
/** FlashList's default on a phone. It must be explicit, because an undefined `drawDistance` keeps the previous one. */
const DRAW_DISTANCE = 250;

/** Returns the FlashList props that open the list at a row. `getInitialIndex` is called once, on mount. */
export function useInitialScroll(getInitialIndex: () => number): InitialScrollProps {
  const [initialIndex] = useState(getInitialIndex);
  // Measuring the rows above the viewport moves the visible ones, so they render once offset correction has resumed.
  const [drawDistance, setDrawDistance] = useState(0);
  const scheduleDrawDistance = useDebouncedCallback(setDrawDistance, OFFSET_CORRECTION_PAUSE_MS);

  // An initialScrollIndex of 0 would scroll the chapter heading out of view.
  if (initialIndex === 0) return { drawDistance: DRAW_DISTANCE };
  return {
    initialScrollIndex: initialIndex,
    initialScrollIndexParams: { viewOffset: ROUNDING_TOLERANCE },
    // FlashList estimates a row's height from the measured rows of its type, and misplaces initialScrollIndex when
    // the estimates above that row change during the first layout. A separate type keeps them constant.
    getItemType: (_verse, index) => (index < initialIndex ? 'preceding-verse' : 'verse'),
    drawDistance,
    onLoad: () => scheduleDrawDistance(DRAW_DISTANCE),
  };
}
