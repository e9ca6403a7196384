import { expect, test } from './fixtures';
import { SCENARIOS } from './scenarios';
import { listAxeViolations } from './scenarios/checks/axe-violations';
import { listHorizontalOverflows, listUndersizedControls } from './scenarios/checks/layout-violations';
import { listUncoveredRouteFiles } from './scenarios/checks/route-coverage';
import { COLOR_SCHEMES, setColorScheme, setViewport, VIEWPORTS } from './scenarios/display';
import { testEachScenario } from './scenarios/scenario-tests';

test('every route has a scenario', () => {
  const scenarioPaths = SCENARIOS.map(({ path }) => path);

  expect(listUncoveredRouteFiles(scenarioPaths)).toEqual([]);
});

test.describe('has no accessibility violation', () => {
  testEachScenario(VIEWPORTS.phone, async (page, { allowsHorizontalOverflow }) => {
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await listAxeViolations(page), `axe violations in the ${colorScheme} scheme`).toEqual([]);
    }

    await setViewport(page, VIEWPORTS.smallPhone);
    expect.soft(await listUndersizedControls(page), 'undersized controls on a small phone').toEqual([]);
    if (!allowsHorizontalOverflow) {
      expect.soft(await listHorizontalOverflows(page), 'horizontal overflow on a small phone').toEqual([]);
    }
  });
});
