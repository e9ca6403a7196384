import { BOOKS, type Book } from '../../../domain/books';
import { listFilteredBookIds, type SearchFilter } from '../../../domain/search/search-request';
import type { ColorName } from '../../../ui/tokens';
import { TESTAMENT_COLORS } from '../testament-colors';

export const BAR_WIDTH = 3;
const BAR_SPACING = 5;
export const CHART_WIDTH = (BOOKS.length - 1) * BAR_SPACING + BAR_WIDTH;
export const CHART_HEIGHT = 36;

/** A round cap extends each end of a line by this much. */
const CAP_RADIUS = BAR_WIDTH / 2;
const MAX_LINE_LENGTH = CHART_HEIGHT - BAR_WIDTH;
/** A book with no match is a dot. The length is not 0, because a renderer may skip an empty line. */
const DOT_LINE_LENGTH = 0.01;

/** Returns SVG path data for each color. A book is one vertical line, to be stroked at `BAR_WIDTH` with round caps. */
export function buildChartPaths(bookCounts: readonly number[], filter: SearchFilter): Map<ColorName, string> {
  const maxCount = Math.max(...bookCounts);
  const includedBookIds = new Set(listFilteredBookIds(filter));
  const pathsByColor = new Map<ColorName, string>();
  for (const book of BOOKS) {
    const count = bookCounts[book.id - 1] ?? 0;
    const color = count > 0 && includedBookIds.has(book.id) ? TESTAMENT_COLORS[book.testament] : 'controlTrack';
    const length = count > 0 ? Math.ceil((count / maxCount) * MAX_LINE_LENGTH) : DOT_LINE_LENGTH;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + buildLine(book, length));
  }
  return pathsByColor;
}

function buildLine(book: Book, length: number): string {
  return `M${(book.id - 1) * BAR_SPACING + CAP_RADIUS} ${CHART_HEIGHT - CAP_RADIUS}v-${length}`;
}
