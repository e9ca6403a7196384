/** A vertical interval of the scroll content, in points. */
export interface VerticalBounds {
  top: number;
  height: number;
}

/** `start` puts the row at the top of the viewport. `nearest` scrolls the shortest distance. */
export type ScrollAlignment = 'start' | 'nearest';

/** In points. A list that opens at a row scrolls this far past the row's top. */
export const ROUNDING_TOLERANCE = 1;

/**
 * Returns the scroll offset that shows `row`, or null when `viewport` already contains it or starts with it.
 * A row that is taller than the viewport is shown from its top.
 */
export function getRevealOffset(
  row: VerticalBounds,
  viewport: VerticalBounds,
  alignment: ScrollAlignment,
): number | null {
  if (Math.abs(row.top - viewport.top) < 2 * ROUNDING_TOLERANCE) return null;
  if (row.top < viewport.top) return row.top;
  const bottomAlignedOffset = row.top + row.height - viewport.height;
  if (bottomAlignedOffset <= viewport.top) return null;
  return alignment === 'start' ? row.top : Math.min(row.top, bottomAlignedOffset);
}
