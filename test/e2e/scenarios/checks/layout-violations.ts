import type { Page } from '@playwright/test';

const MIN_CONTROL_SIZE = 44;

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)].join(', ');

/** Describes each visible control whose width or height is under `MIN_CONTROL_SIZE`. */
export async function listUndersizedControls(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_CONTROL_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width} × ${height} pt`);
}

/**
 * Describes each text and control that extends past a side of a container: the page, a control, or an ancestor that
 * clips its content. A horizontal scroll view ends the search for containers.
 */
export function listHorizontalOverflows(page: Page): Promise<string[]> {
  // react-native-web sets `dir` on each outermost `Text`.
  const contents = page.locator(`[dir="auto"], ${CONTROL_SELECTOR}`).filter({ visible: true });
  return contents.evaluateAll((elements, controlSelector) => {
    const ROUNDING_TOLERANCE = 1;

    function listContainers({ parentElement }: Element): Element[] {
      if (!parentElement) return [];
      const { overflowX } = getComputedStyle(parentElement);
      if (overflowX === 'auto' || overflowX === 'scroll') return [];
      const isContainer = overflowX !== 'visible' || parentElement.matches(controlSelector);
      return isContainer ? [parentElement, ...listContainers(parentElement)] : listContainers(parentElement);
    }

    function measureOverflow(element: Element): number {
      const { left, right } = element.getBoundingClientRect();
      const overflows = listContainers(element)
        .map((container) => container.getBoundingClientRect())
        .flatMap((containerBounds) => [containerBounds.left - left, right - containerBounds.right]);
      return Math.round(Math.max(0, ...overflows));
    }

    return elements
      .map((element) => ({ name: element.ariaLabel ?? element.textContent, overflow: measureOverflow(element) }))
      .filter(({ overflow }) => overflow > ROUNDING_TOLERANCE)
      .map(({ name, overflow }) => `"${name}" overflows by ${overflow} pt`);
  }, CONTROL_SELECTOR);
}
