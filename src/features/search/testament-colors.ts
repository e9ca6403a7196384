import type { Testament } from '../../domain/books';
import type { ColorName } from '../../ui/tokens';

/** The color of a book's bar in the chart and in the book picker. */
export const TESTAMENT_COLORS: Record<Testament, ColorName> = { OT: 'verseNumber', NT: 'accent' };
