import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails any test in which the page throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
