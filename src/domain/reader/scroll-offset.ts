/** A vertical interval of the scroll content, in points. */
export interface VerticalBounds {
  top: number;
  height: number;
}

/** `start` puts the row at the top of the viewport. `nearest` scrolls the shortest distance. */
export type ScrollAlignment = 'start' | 'nearest';

/**
 * Returns the scroll offset that shows `row`, or null when `viewport` already contains it.
 * A row that is taller than the viewport is shown from its top.
 */
export function getRevealOffset(
  row: VerticalBounds,
  viewport: VerticalBounds,
  alignment: ScrollAlignment,
): number | null {
  if (row.top < viewport.top) return row.top;
  const bottomAlignedOffset = row.top + row.height - viewport.height;
  if (bottomAlignedOffset <= viewport.top) return null;
  return alignment === 'start' ? row.top : Math.min(row.top, bottomAlignedOffset);
}
