import path from 'node:path';

import { COLOR_SCHEMES, setColorScheme, VIEWPORTS } from '../../test/e2e/scenarios/display';
import { testEachScenario } from '../../test/e2e/scenarios/scenario-tests';
import { PROJECT_DIRECTORY } from '../paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'screenshots');

testEachScenario(async (page, { name }) => {
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${viewport.width}.${colorScheme}.png`) });
    }
  }
});
