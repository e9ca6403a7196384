import { listAxeViolations } from './axe-violations';
import { listHorizontalOverflows, listUndersizedControls } from './layout-violations';
import { listUncoveredRouteFiles } from './route-coverage';
import { expect, test } from '../../fixtures';

test('axe checks the target size', async ({ page }) => {
  await page.setContent('<button style="width: 20px; height: 20px">A</button>'.repeat(2));

  expect(await listAxeViolations(page)).toContainEqual(expect.stringMatching(/^target-size:/));
});

test('reports a control that is 43 pt high', async ({ page }) => {
  await page.setContent('<div role="button" style="width: 44px; height: 43px">Save</div>');

  expect(await listUndersizedControls(page)).toEqual(['"Save" is 44 × 43 pt']);
});

test('reports text that its container clips', async ({ page }) => {
  await page.setContent(
    '<div style="width: 100px; overflow: hidden"><p dir="auto" style="width: 130px">John</p></div>',
  );

  expect(await listHorizontalOverflows(page)).toEqual(['"John" overflows by 30 pt']);
});

test('accepts text that its container scrolls horizontally', async ({ page }) => {
  await page.setContent('<div style="width: 100px; overflow: auto"><p dir="auto" style="width: 130px">John</p></div>');

  expect(await listHorizontalOverflows(page)).toEqual([]);
});

test('reports a route of which only a child route is opened', () => {
  expect(listUncoveredRouteFiles(['/topics/hope'])).toContainEqual(expect.stringMatching(/^topics.index\.tsx$/));
});
