import { screen } from '@testing-library/react-native';

import { pressButton, runAction } from '../support/interactions';
import { getVerse, ROW_HEIGHT, scrollList } from '../support/reader-interactions';
import { renderApp } from '../support/render-app';
import { createOnlineServices, renderOnlineApp, selectTranslation } from '../support/translation-fixtures';

const ROMANS_16_25_TO_27_URL = '/read/45/16?verse=25&endVerse=27';

describe('a link to a verse', () => {
  it.each([
    ['web', ROMANS_16_25_TO_27_URL, 24, /^Now to him who is able to establish you/],
    ['web', '/read/45/16?verse=27', 26, /^to the only wise God/],
    ['web', '/read/40/23?verse=13', 14, /you shut up the Kingdom of Heaven/],
    ['web', '/read/40/23?verse=14', 13, /you devour widows’ houses/],
    ['web', '/read/40/23?verse=13&endVerse=15', 13, /you devour widows’ houses/],
    ['web', '/read/50/1?verse=16', 17, /out of love/],
    ['web', '/read/42/17?verse=36', 36, /^The WEB leaves this verse out/],
    ['web', '/read/44/8?verse=37', 37, /^The WEB leaves this verse out/],
    ['web', '/read/44/15?verse=34', 34, /^The WEB leaves this verse out/],
    ['web', '/read/44/24?verse=7', 7, /^The WEB leaves this verse out/],
    ['kjv', ROMANS_16_25_TO_27_URL, 25, /^Now to him that is of power/],
    ['kjv', '/read/50/1?verse=17', 16, /preach Christ of contention/],
    ['kjv', '/read/50/1?verse=16&endVerse=17', 16, /preach Christ of contention/],
    ['kjv', '/read/44/8?verse=37', 37, /^And Philip said/],
  ])('in %s at %s flashes verse %i', async (translationId, url, verseNumber, expectedText) => {
    await renderOnlineApp(translationId, url);

    expect(screen.getByTestId(`verse-${verseNumber}`)).toContainElement(screen.getByTestId('verse-flash'));
    expect(getVerse(verseNumber)).toHaveTextContent(expectedText);
  });

  it.each([
    ['web', ROMANS_16_25_TO_27_URL, 'The WEB numbers Romans 16:25–27 as Romans 14:24–26.'],
    ['web', '/read/45/16?verse=20&endVerse=25', 'The WEB numbers Romans 16:25 as Romans 14:24.'],
    ['kjv', '/read/50/1?verse=16', 'The KJV numbers Philippians 1:16 as Philippians 1:17.'],
  ])('in %s at %s explains the numbering', async (translationId, url, expectedMessage) => {
    await renderOnlineApp(translationId, url);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('explains nothing when the passage holds both swapped verses', async () => {
    await renderOnlineApp('kjv', '/read/50/1?verse=12&endVerse=20');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('starts speech at the first verse of the passage in the order of a translation that arrives later', async () => {
    const services = await createOnlineServices('kjv');
    const resumeResponses = services.translationSource.pauseResponses();
    await renderApp({ initialUrl: '/read/50/1?verse=16&endVerse=17', services });
    await runAction(resumeResponses);

    await pressButton('Listen');

    expect(services.speechEngine.activeUtterance?.text).toMatch(/preach Christ of contention/);
  });
});

describe('Romans 16:25–27, which the WEB prints in chapter 14', () => {
  it('names chapter 14 in the header', async () => {
    await renderOnlineApp('web', ROMANS_16_25_TO_27_URL);

    expect(screen.getByRole('button', { name: 'Romans 14, choose a chapter' })).toBeOnTheScreen();
  });

  it('falls back to chapter 16 of the ASV when the download fails', async () => {
    const services = await createOnlineServices('web');
    services.translationSource.failure = 'timeout';

    await renderApp({ initialUrl: ROMANS_16_25_TO_27_URL, services });

    expect(getVerse(25)).toHaveTextContent(/^Now to him that is able to establish you/);
  });

  it('stays in view after a change to the WEB at the end of the list', async () => {
    await renderOnlineApp('asv', ROMANS_16_25_TO_27_URL);
    await scrollList('verse-list', 20 * ROW_HEIGHT, { remainingHeight: 0 });

    await selectTranslation('World English Bible');

    expect(getVerse(24)).toHaveTextContent(/^Now to him who is able to establish you/);
  });

  it('stays in view after a change to the WEB when the user has scrolled to it', async () => {
    await renderOnlineApp('asv', '/read/45/16');
    await scrollList('verse-list', 24 * ROW_HEIGHT);

    await selectTranslation('World English Bible');

    expect(getVerse(24)).toHaveTextContent(/^Now to him who is able to establish you/);
  });

  it('keeps a position earlier in chapter 14 after a change to the ASV', async () => {
    await renderOnlineApp('web', ROMANS_16_25_TO_27_URL);
    await scrollList('verse-list', 0);

    await selectTranslation('American Standard Version');

    expect(screen).toHavePathnameWithParams('/read/45/14?verse=1');
  });
});
