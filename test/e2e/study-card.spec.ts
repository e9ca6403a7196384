import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { rgb as getContrastRatio } from 'wcag-contrast';

import { expect, test } from './fixtures';
import { buildStudyCardPath } from '../../src/domain/routes';
import { CARD_TEXT_AREA } from '../../src/domain/study-card';

const ESTHER_8_9_PATH = buildStudyCardPath([17_008_009], 'asv');

/** Presses Share, and returns a handle to a canvas context that holds the downloaded PNG. */
async function downloadCard(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const base64 = await readFile(await (await downloadPromise).path(), 'base64');
  return page.evaluateHandle(async (dataUri) => {
    const image = new Image();
    image.src = dataUri;
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return context;
  }, `data:image/png;base64,${base64}`);
}

function readPixel(card: Awaited<ReturnType<typeof downloadCard>>, x: number, y: number) {
  return card.evaluate((context, point) => [...context.getImageData(point.x, point.y, 1, 1).data], { x, y });
}

test('downloads a 1080 by 1350 PNG of a verse selected in the Reader', async ({ page }) => {
  await page.goto('/read/19/23');
  await page.getByRole('button', { name: /^Verse 1:/ }).click();
  await page.getByRole('button', { name: 'Card' }).click();

  const card = await downloadCard(page);

  expect(await card.evaluate(({ canvas }) => [canvas.width, canvas.height])).toEqual([1080, 1350]);
});

test('fills the corners of the PNG with the chosen background', async ({ page }) => {
  await page.goto(ESTHER_8_9_PATH);
  await page.getByRole('radio', { name: 'Night' }).click();

  const card = await downloadCard(page);

  expect(await readPixel(card, 0, 1349)).toEqual([10, 19, 43, 255]);
  expect(await readPixel(card, 1079, 1349)).toEqual([10, 19, 43, 255]);
});

for (const backgroundName of ['Dawn', 'Pasture', 'Night', 'Desert']) {
  test(`has 4.5:1 contrast at the bottom of the text area on ${backgroundName}`, async ({ page }) => {
    await page.goto(ESTHER_8_9_PATH);
    await page.getByRole('radio', { name: backgroundName }).click();

    const card = await downloadCard(page);

    const backgroundColor = await readPixel(card, 0, CARD_TEXT_AREA.top + CARD_TEXT_AREA.height);
    const textColor = await page
      .getByText('Esther 8:9 · ASV')
      .evaluate((caption) => getComputedStyle(caption).color.match(/\d+/g)!.map(Number));
    expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(4.5);
  });
}

const SCREENS = [
  { width: 320, deviceScaleFactor: 2 },
  { width: 430, deviceScaleFactor: 3 },
];

const FIT_CASES = [
  { reference: 'John 11:35', verseId: 43_011_035, expectedFontSize: 72 },
  // Its long names make this the verse with the largest difference from the estimate.
  { reference: '2 Kings 17:31', verseId: 12_017_031, expectedFontSize: 62 },
  { reference: 'Esther 8:9', verseId: 17_008_009, expectedFontSize: 38 },
];

function measureTextInPixels(page: Page) {
  return page.getByTestId('card-text').evaluate((textArea: HTMLElement) => ({
    height: textArea.offsetHeight * devicePixelRatio,
    fontSize: Math.round(parseFloat(getComputedStyle(textArea.children[0]).fontSize) * devicePixelRatio),
  }));
}

for (const { width, deviceScaleFactor } of SCREENS) {
  test.describe(`on a ${width} pt screen at ${deviceScaleFactor}x`, () => {
    test.use({ viewport: { width, height: 700 }, deviceScaleFactor });

    for (const { reference, verseId, expectedFontSize } of FIT_CASES) {
      test(`fits ${reference} in the text area`, async ({ page }) => {
        await page.goto(buildStudyCardPath([verseId], 'asv'));

        await expect.poll(() => measureTextInPixels(page)).toEqual({ height: 756, fontSize: expectedFontSize });
      });
    }
  });
}
