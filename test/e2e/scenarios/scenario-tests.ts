import type { Page, ViewportSize } from '@playwright/test';

import { SCENARIOS } from '.';
import { installClock } from './clock';
import { waitForStableLayout } from './display';
import { resetPage } from './page-reset';
import type { Scenario } from './scenario';
import { openPath } from './steps';
import { test as baseTest, expect } from '../fixtures';

/** The scenarios of one worker share a page, because a new page compiles the bundle again. */
const test = baseTest.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, runTests, { project }) => {
      const { baseURL, timezoneId } = project.use;
      const context = await browser.newContext({ baseURL, timezoneId, reducedMotion: 'reduce' });
      await installClock(context);
      await runTests(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
  page: ({ workerPage }, runTest) => runTest(workerPage),
});

async function reachState(
  page: Page,
  viewport: ViewportSize,
  { sampleName, path, performSteps, expectedText }: Scenario,
): Promise<void> {
  await resetPage(page, sampleName);
  await page.setViewportSize(viewport);
  await openPath(page, path);
  await performSteps?.(page);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByTestId('verse-flash')).toHaveCount(0);
  await waitForStableLayout(page);
}

/** Declares one test for each scenario, which reaches its state at `viewport` and then calls `inspectState`. */
export function testEachScenario(
  viewport: ViewportSize,
  inspectState: (page: Page, scenario: Scenario) => Promise<void>,
): void {
  for (const scenario of SCENARIOS) {
    test(scenario.name, async ({ page }) => {
      await reachState(page, viewport, scenario);
      await inspectState(page, scenario);
    });
  }
}
