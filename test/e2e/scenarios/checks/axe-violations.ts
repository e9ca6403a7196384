import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Levels A and AA of WCAG 2.0 to 2.2. The last tag enables the `target-size` rule. */
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one description for each element that fails a rule. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // The default mode opens a second page for each analysis, to support iframes. The app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
