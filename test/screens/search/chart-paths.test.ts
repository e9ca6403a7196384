import { buildChartPaths } from '../../../src/features/search/results/chart-paths';

/** Genesis has 3 matches and Revelation has 1. */
const BOOK_COUNTS = [3, ...new Array(64).fill(0), 1];

it('scales each bar to the highest count, in the color of its testament', () => {
  const paths = buildChartPaths(BOOK_COUNTS, { testament: 'ALL', bookId: null });

  expect(Object.fromEntries(paths)).toMatchObject({ verseNumber: 'M1.5 34.5v-33', accent: 'M326.5 34.5v-11' });
});

it('mutes the bar of a book outside the filter', () => {
  const paths = buildChartPaths(BOOK_COUNTS, { testament: 'NT', bookId: null });

  expect(paths.get('controlTrack')).toContain('M1.5 34.5v-33');
});
