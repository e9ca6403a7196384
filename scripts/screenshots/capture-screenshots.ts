import path from 'node:path';

import { test } from '@playwright/test';

import { COLOR_SCHEMES, setColorScheme, VIEWPORTS } from '../../test/e2e/scenarios/display';
import { testEachScenario } from '../../test/e2e/scenarios/scenario-tests';
import { PROJECT_DIRECTORY } from '../paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'screenshots');

// Each viewport repeats the steps, because a resize would change the scroll position that they reached.
for (const viewport of Object.values(VIEWPORTS)) {
  test.describe(`${viewport.width} pt`, () => {
    testEachScenario(viewport, async (page, { name }) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}.${colorScheme}.png`) });
      }
    });
  });
}
