import { getRevealOffset } from '../../../src/domain/reader/scroll-offset';

const VIEWPORT = { top: 1000, height: 400 };

it('returns null for a row inside the viewport', () => {
  expect(getRevealOffset({ top: 1300, height: 100 }, VIEWPORT, 'start')).toBeNull();
});

it('scrolls up to a row that starts above the viewport', () => {
  expect(getRevealOffset({ top: 950, height: 100 }, VIEWPORT, 'nearest')).toBe(950);
});

it('aligns a lower row with the bottom edge for "nearest"', () => {
  expect(getRevealOffset({ top: 1350, height: 100 }, VIEWPORT, 'nearest')).toBe(1050);
});

it('aligns a lower row with the top edge for "start"', () => {
  expect(getRevealOffset({ top: 1350, height: 100 }, VIEWPORT, 'start')).toBe(1350);
});

it('shows the top of a row that is taller than the viewport', () => {
  expect(getRevealOffset({ top: 1200, height: 900 }, VIEWPORT, 'nearest')).toBe(1200);
});

it.each([999, 998.7, 1000.4])('returns null for a row whose top, %d, rounds to that of the viewport', (top) => {
  expect(getRevealOffset({ top, height: 900 }, VIEWPORT, 'nearest')).toBeNull();
});
