import { screen } from '@testing-library/react-native';

import { pressButton, runAction } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';
import { ASV_TEXT, createOnlineServices, KJV_TEXT, WEB_TEXT } from '../support/translation-fixtures';

const JOHN_3_16_URL = '/compare?verseIds=43003016';

it.each([ASV_TEXT, KJV_TEXT, WEB_TEXT])('shows the verse in each translation: %s', async (text) => {
  await renderApp({ initialUrl: JOHN_3_16_URL, services: await createOnlineServices() });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('opens from Verse Actions with the selection', async () => {
  await renderApp({ initialUrl: '/read/43/3?verse=16', services: await createOnlineServices() });
  await pressButton(/^Verse 16\b/);

  await pressButton('Compare translations');

  expect(await screen.findByText(WEB_TEXT)).toBeOnTheScreen();
});

it.each(['ASV', 'WEB'])('says that the %s omits the verse', async (label) => {
  await renderApp({ initialUrl: '/compare?verseIds=44008037', services: await createOnlineServices() });

  expect(await screen.findByText(`The ${label} leaves out Acts 8:37.`)).toBeOnTheScreen();
});

it('shows a verse that a translation prints in another chapter, with its reference there', async () => {
  await renderApp({ initialUrl: '/compare?verseIds=45016023,45016025', services: await createOnlineServices() });

  expect(await screen.findByText(/Now to him who is able to establish you/)).toBeOnTheScreen();
  expect(screen.getByText('Numbered differently in the WEB: Romans 14:24.')).toBeOnTheScreen();
});

describe('while online translations are off', () => {
  async function openCompare() {
    const services = await createTestServices();
    services.networkMonitor.setOnline(true);
    return renderApp({ initialUrl: JOHN_3_16_URL, services });
  }

  it('shows the ASV and makes no request', async () => {
    const { translationSource } = await openCompare();

    expect(await screen.findByText(ASV_TEXT)).toBeOnTheScreen();
    expect(translationSource.requestPaths).toEqual([]);
  });

  it('adds the other translations after "Turn on"', async () => {
    await openCompare();

    await pressButton('Turn on');

    expect(await screen.findByText(WEB_TEXT)).toBeOnTheScreen();
  });
});

describe('while offline', () => {
  it('says that more translations need a connection', async () => {
    const services = await createOnlineServices();
    services.networkMonitor.setOnline(false);

    await renderApp({ initialUrl: JOHN_3_16_URL, services });

    expect(await screen.findByText('You’re offline. Connect to see more translations.')).toBeOnTheScreen();
  });

  it('shows the cached text of the selected translation', async () => {
    const services = await renderApp({ initialUrl: JOHN_3_16_URL, services: await createOnlineServices('kjv') });
    await screen.findByText(KJV_TEXT);
    await runAction(() => services.networkMonitor.setOnline(false));

    await restartApp(services, { initialUrl: JOHN_3_16_URL });

    expect(await screen.findByText(KJV_TEXT)).toBeOnTheScreen();
  });
});

it('loads the translations on Retry after the list request failed', async () => {
  const services = await createOnlineServices();
  services.translationSource.failure = 'timeout';
  await renderApp({ initialUrl: JOHN_3_16_URL, services });
  await screen.findByText('Couldn’t load more translations.');
  services.translationSource.failure = null;

  await pressButton('Retry');

  expect(await screen.findByText(KJV_TEXT)).toBeOnTheScreen();
});

it.each([
  '/compare',
  '/compare?verseIds=john',
  '/compare?verseIds=43099001',
  '/compare?verseIds=1001001,1002001,1003001',
])('shows the not-found screen for %s', async (initialUrl) => {
  await renderApp({ initialUrl });

  expect(await screen.findByText('We couldn’t find that')).toBeOnTheScreen();
});
