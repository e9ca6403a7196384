import { isIncrementalEdit } from '../../src/domain/recent-search';

const NO_FILTER = { testament: 'ALL', bookId: null } as const;

it.each([
  ['forg', 'forgive', true],
  ['forgive', 'forg', true],
  ['God', 'god love', true],
  ['love', 'God love', false],
  ['forgive', 'forget', false],
])('compares the query "%s" with "%s"', (previousQuery, nextQuery, expected) => {
  expect(isIncrementalEdit({ ...NO_FILTER, query: previousQuery }, { ...NO_FILTER, query: nextQuery })).toBe(expected);
});

it.each([
  { testament: 'NT', bookId: null },
  { testament: 'ALL', bookId: 43 },
] as const)('is false when the filter changes to %j', (filter) => {
  expect(isIncrementalEdit({ ...NO_FILTER, query: 'forg' }, { ...filter, query: 'forgive' })).toBe(false);
});
