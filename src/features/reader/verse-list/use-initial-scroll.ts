import type { FlashListProps } from '@shopify/flash-list';
import { useCallback, useState } from 'react';

import type { ChapterVerse } from '../../../domain/verse';

type InitialScrollProps = Pick<
  FlashListProps<ChapterVerse>,
  'initialScrollIndex' | 'getItemType' | 'onCommitLayoutEffect' | 'extraData'
>;

/** Returns the FlashList props that open the list at a row. `getInitialIndex` is called once, on mount. */
export function useInitialScroll(getInitialIndex: () => number): InitialScrollProps {
  const [initialIndex] = useState(getInitialIndex);

  // FlashList estimates a row's height from the measured rows of its type, and 2.0.2 misplaces initialScrollIndex
  // when the estimates above that row change during the first layout. A separate type keeps them constant.
  const getItemType = useCallback(
    (_verse: ChapterVerse, index: number) => (index < initialIndex ? 'preceding-verse' : 'verse'),
    [initialIndex],
  );

  // FlashList measures the rows above initialScrollIndex on its next render, which moves the text.
  // This state makes that render happen before the first paint.
  const [hasCommittedLayout, setHasCommittedLayout] = useState(false);

  // An initialScrollIndex of 0 would scroll the chapter heading out of view.
  if (initialIndex === 0) return {};
  return {
    initialScrollIndex: initialIndex,
    getItemType,
    onCommitLayoutEffect: hasCommittedLayout ? undefined : () => setHasCommittedLayout(true),
    extraData: hasCommittedLayout,
  };
}
