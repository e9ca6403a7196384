export const PAGE_SIZE = 50;

/** `useInfiniteQuery` options for a query whose `pageParam` is a row offset and whose pages hold `PAGE_SIZE` rows. */
export const OFFSET_PAGINATION = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: readonly unknown[], pages: readonly unknown[]): number | undefined =>
    lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
};

/** A stable `select` function that turns the pages of an infinite query into one list. */
export function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}
