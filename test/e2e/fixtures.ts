import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails any test in which the page throws an uncaught error. */
export const test = baseTest.extend<{ pageErrorCheck: void }>({
  pageErrorCheck: [
    async ({ page }, runTest) => {
      const pageErrors: Error[] = [];
      const recordError = (error: Error) => pageErrors.push(error);
      page.on('pageerror', recordError);
      await runTest();
      page.off('pageerror', recordError);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
