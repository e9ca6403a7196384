import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';

const SMALL_PHONE = { width: 320, height: 568 };

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getVerse(page: Page, verseNumber: number) {
  return getButton(page, new RegExp(`^Verse ${verseNumber}\\b`));
}

async function getBounds(locator: Locator) {
  return locator.evaluate((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    return { top, bottom };
  });
}

/** Passes when nothing clips or covers the top and the bottom of `verse`. */
async function expectUncovered(verse: Locator) {
  const isUncovered = () =>
    verse.evaluate((element) => {
      const { left, width, top, bottom } = element.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) => element.contains(document.elementFromPoint(left + width / 2, y)));
    });
  await expect.poll(isUncovered).toBe(true);
}

async function expectAtTopOfList(page: Page, verseNumber: number) {
  const listBounds = await getBounds(page.getByTestId('verse-list'));
  const getDistance = async () => Math.abs((await getBounds(getVerse(page, verseNumber))).top - listBounds.top);
  await expect.poll(getDistance).toBeLessThanOrEqual(2);
}

/** Waits until the sheet that holds `control` has stopped moving. */
async function waitForSheet(control: Locator) {
  await expect(control).toBeInViewport({ ratio: 1 });
  await control.click({ trial: true });
}

async function openVerseActions(page: Page, verseNumber: number) {
  await getVerse(page, verseNumber).click();
  await waitForSheet(getButton(page, 'Note'));
}

async function openTextSettings(page: Page) {
  await getButton(page, 'Text settings').click();
  await waitForSheet(page.getByRole('radio', { name: 'Dark' }));
}

async function dragSliderToMaximum(page: Page, name: string) {
  const slider = page.getByRole('slider', { name });
  const { top, bottom } = await getBounds(slider);
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize()!.width - 1, (top + bottom) / 2, { steps: 8 });
  await page.mouse.up();
}

async function chooseLargestText(page: Page) {
  await openTextSettings(page);
  await dragSliderToMaximum(page, 'Size');
  await dragSliderToMaximum(page, 'Line spacing');
  await expect(page.getByRole('dialog')).toContainText(/28 pt.*2\.0/);
}

async function scrollVerseToTop(page: Page, verseNumber: number) {
  await getVerse(page, verseNumber).evaluate((element) => element.scrollIntoView());
  await expectAtTopOfList(page, verseNumber);
}

for (const { reference, path, verseNumber } of [
  { reference: 'Psalm 119:176', path: '/read/19/119', verseNumber: 176 },
  { reference: 'Psalm 18:1, below the longest title,', path: '/read/19/18', verseNumber: 1 },
]) {
  test(`shows and flashes ${reference} at size 28 and spacing 2.0`, async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await page.goto('/read/43/1');
    await chooseLargestText(page);

    await page.goto(`${path}?verse=${verseNumber}`);

    const flash = page.getByTestId(`verse-${verseNumber}`).getByTestId('verse-flash');
    await expect(flash).toBeInViewport();
    await expect(flash).toHaveCount(0);
    await expectUncovered(getVerse(page, verseNumber));
  });
}

for (const { reference, path, verseNumber } of [
  { reference: 'Esther 8:9', path: '/read/17/8', verseNumber: 9 },
  { reference: 'John 3:16', path: '/read/43/3', verseNumber: 16 },
  { reference: 'Psalm 119:100', path: '/read/19/119', verseNumber: 100 },
]) {
  test(`opens ${reference} at the top at size 28 and spacing 2.0`, async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await page.goto('/read/43/1');
    await chooseLargestText(page);

    await page.goto(`${path}?verse=${verseNumber}`);

    await expect(getVerse(page, verseNumber)).toBeVisible();
    await expect(page.getByTestId('verse-flash')).toHaveCount(0);
    await expectAtTopOfList(page, verseNumber);
  });
}

test('opens at the verse that follows the longest verse', async ({ page }) => {
  await page.goto('/read/17/8?verse=10');
  await expect(getVerse(page, 10)).toBeVisible();
  await expect(page.getByTestId('verse-flash')).toHaveCount(0);

  await expectAtTopOfList(page, 10);
});

for (const { reference, path, verseNumber } of [
  { reference: 'Psalm 119:100', path: '/read/19/119', verseNumber: 100 },
  { reference: 'Psalm 119:174, near the end,', path: '/read/19/119', verseNumber: 174 },
  { reference: 'Psalm 117:2, in a chapter shorter than the screen,', path: '/read/19/117', verseNumber: 2 },
  { reference: 'Psalm 23:2, in a chapter of about one screen,', path: '/read/19/23', verseNumber: 2 },
]) {
  test(`paints ${reference} and its neighbors at one position from the first visible frame`, async ({ page }) => {
    const paintedFrames = new Set<string>();
    await page.exposeFunction('recordFrame', (frame: string) => void paintedFrames.add(frame));
    await page.addInitScript(`requestAnimationFrame(function inspectFrame() {
      const list = document.querySelector('[data-testid=verse-list]');
      const visibleVerses = [...document.querySelectorAll('[aria-label^="Verse "]')].filter((verse) => {
        const { top, bottom } = verse.getBoundingClientRect();
        const isInViewport = bottom > list.getBoundingClientRect().top + 2 && top < innerHeight;
        return isInViewport && verse.checkVisibility({ opacityProperty: true });
      });
      const offsets = visibleVerses.map((verse) => Math.round(verse.getBoundingClientRect().top));
      if (offsets.length > 0) recordFrame(offsets.sort((left, right) => left - right).join());
      requestAnimationFrame(inspectFrame);
    })`);

    await page.goto(`${path}?verse=${verseNumber}`);
    await expect.poll(() => paintedFrames.size).toBeGreaterThan(0);
    await expect(page.getByTestId('verse-flash')).toHaveCount(0);

    expect([...paintedFrames]).toHaveLength(1);
  });
}

test('keeps the top verse when the text size changes', async ({ page }) => {
  await page.goto('/read/19/119?verse=100');

  await chooseLargestText(page);

  await expectAtTopOfList(page, 100);
});

for (const [name, viewport] of Object.entries({ wider: { width: 844, height: 390 }, narrower: SMALL_PHONE })) {
  test(`keeps the top verse when the window becomes ${name}`, async ({ page }) => {
    await page.goto('/read/44/8?verse=31');
    await expect(getVerse(page, 30)).toBeAttached();

    await page.setViewportSize(viewport);

    await expect(page.getByTestId('verse-flash')).toHaveCount(0);
    await expectAtTopOfList(page, 31);
  });
}

test('keeps the top verse after a return from the Note Editor', async ({ page }) => {
  await page.goto('/read/19/119?verse=100');
  await openVerseActions(page, 101);
  await getButton(page, 'Note').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('textbox').fill('Memorize');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Open note on verse 101')).toBeVisible();
  await expectAtTopOfList(page, 100);
});

test('shows the last verse of a chapter above Verse Actions on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/read/43/3?verse=36');

  await openVerseActions(page, 36);

  await expectUncovered(getVerse(page, 36));
});

test('scrolls a verse in the middle of a chapter clear of Verse Actions', async ({ page }) => {
  await page.goto('/read/43/1');

  await openVerseActions(page, 6);

  await expectUncovered(getVerse(page, 6));
});

test('keeps the selected verse above Verse Actions when the window becomes smaller', async ({ page }) => {
  await page.goto('/read/43/1');
  await openVerseActions(page, 5);

  await page.setViewportSize(SMALL_PHONE);

  await expectAtTopOfList(page, 5);
});

test('scrolls the text while Verse Actions is open', async ({ page }) => {
  await page.goto('/read/43/1');
  await openVerseActions(page, 1);

  await getVerse(page, 2).hover();
  await page.mouse.wheel(0, 600);

  await expectUncovered(getVerse(page, 9));
});

test('extends the selection while Verse Actions is open', async ({ page }) => {
  await page.goto('/read/43/1');
  await openVerseActions(page, 1);

  await getVerse(page, 2).click();

  await expect(page.getByRole('heading', { name: 'John 1:1–2' })).toBeVisible();
});

test('draws a highlight after a reload', async ({ page }) => {
  await page.goto('/read/43/1');
  await openVerseActions(page, 1);
  await page.getByRole('radio', { name: 'Green' }).click();
  await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();

  await page.reload();

  await expect(page.getByText('In the beginning was the Word')).toHaveCSS('background-color', 'rgb(207, 235, 200)');
});

test('scrolls to the verse that is being read aloud', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/read/43/3');
  await expect(getVerse(page, 1)).toBeVisible();
  await getButton(page, 'Listen').click();

  await getButton(page, 'Next verse').click();
  await getButton(page, 'Next verse').click();

  await expectUncovered(getButton(page, /^Verse 3, being read aloud/));
});

test('continues from the verse last in view after a reload', async ({ page }) => {
  await page.goto('/library');
  await getButton(page, /^Start reading/).click();
  await scrollVerseToTop(page, 5);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Continue reading, Genesis 1:5')).toBeVisible();

  await page.reload();
  await getButton(page, /^Continue reading/).click();

  await expectAtTopOfList(page, 5);
});
