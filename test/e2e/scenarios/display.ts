import type { Page, ViewportSize } from '@playwright/test';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

/** Wide enough for the preview to show the stand-in panel. */
export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

const STABLE_FRAME_COUNT = 8;

/** Waits until the markup, which holds every animated style, is the same for `STABLE_FRAME_COUNT` frames. */
export async function waitForStableLayout(page: Page): Promise<void> {
  const stateHandle = await page.evaluateHandle(() => ({ markup: '', unchangedFrameCount: 0 }));
  await page.waitForFunction(
    ({ state, stableFrameCount }) => {
      const markup = document.body.innerHTML;
      state.unchangedFrameCount = markup === state.markup ? state.unchangedFrameCount + 1 : 0;
      state.markup = markup;
      return state.unchangedFrameCount >= stableFrameCount;
    },
    { state: stateHandle, stableFrameCount: STABLE_FRAME_COUNT },
  );
}

export async function setViewport(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await waitForStableLayout(page);
}

export async function setColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStableLayout(page);
}
