import type { FlashListRef } from '@shopify/flash-list';
import type { NativeScrollEvent } from 'react-native';

import {
  getRevealOffset,
  ROUNDING_TOLERANCE,
  type ScrollAlignment,
  type VerticalBounds,
} from '../../../domain/reader/scroll-offset';
import type { ChapterVerse } from '../../../domain/verse';

// These functions use scrollToOffset. scrollToIndex ignores the list's bottom padding when it limits the offset,
// which would leave a chapter's last verse under the toolbar or a sheet.

export type VerseListHandle = FlashListRef<ChapterVerse>;

/** A row with less than this height in the viewport shows no whole line of text. */
const MIN_VISIBLE_HEIGHT = 32;

function getRowBounds(list: VerseListHandle, index: number): VerticalBounds | null {
  const layout = list.getLayout(index);
  return layout ? { top: list.getFirstItemOffset() + layout.y, height: layout.height } : null;
}

/** Returns the index of the first row that has readable text in the viewport. */
export function getTopRowIndex(list: VerseListHandle): number {
  const index = list.getFirstVisibleIndex();
  const row = getRowBounds(list, index);
  if (!row) return index;
  const visibleHeight = row.top + row.height - list.getAbsoluteLastScrollOffset();
  return visibleHeight < MIN_VISIBLE_HEIGHT ? index + 1 : index;
}

export function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.y + layoutMeasurement.height >= contentSize.height - ROUNDING_TOLERANCE;
}

export function scrollRowToTop(list: VerseListHandle, index: number): void {
  const row = getRowBounds(list, index);
  // FlashList anchors later layout changes to the first visible row.
  // The extra point keeps rounding from making that the previous row.
  if (row) list.scrollToOffset({ offset: row.top + ROUNDING_TOLERANCE, animated: false });
}

/** Scrolls to the row in each frame until neither it nor the list has moved since the last. Returns an effect cleanup. */
export function holdRowAtTop(list: VerseListHandle, index: number, onSettled: () => void): () => void {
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

interface RevealOptions {
  /** The height of the toolbar or sheet that covers the bottom of the list. */
  obscuredHeight: number;
  alignment: ScrollAlignment;
  animated: boolean;
}

/** Scrolls the row into view, unless it is fully visible. */
export function revealRow(
  list: VerseListHandle,
  index: number,
  { obscuredHeight, alignment, animated }: RevealOptions,
): void {
  const row = getRowBounds(list, index);
  if (!row) return;
  const viewport = { top: list.getAbsoluteLastScrollOffset(), height: list.getWindowSize().height - obscuredHeight };
  const offset = getRevealOffset(row, viewport, alignment);
  if (offset !== null) list.scrollToOffset({ offset, animated });
}
