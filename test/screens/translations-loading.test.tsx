import { screen } from '@testing-library/react-native';

import { writeSettings } from '../../src/data/settings/settings-store';
import type { TranslationFailure } from '../../src/services/translation-source';
import { advanceTime, pressButton, runAction, setAppState } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import type { TestServices } from '../support/test-services';
import { ASV_TEXT, createOnlineServices, KJV_TEXT } from '../support/translation-fixtures';

const JOHN_3_16_URL = '/read/43/3?verse=16';
const KJV_JOHN_3_PATH = '/api/translations/kjv/43/3';
const BANNER_TEXT = 'Couldn’t load the KJV. Showing the ASV.';
const ONE_HOUR_MS = 3_600_000;

let services: TestServices;

beforeEach(async () => {
  services = await createOnlineServices('kjv');
});

async function openReader(failure: TranslationFailure | null = null) {
  services.translationSource.failure = failure;
  await renderApp({ initialUrl: JOHN_3_16_URL, services });
  await screen.findByRole('button', { name: /^Verse 16\b/ });
}

function listCachedChapters() {
  return services.database.selectRows('SELECT translation_id, book_id, chapter FROM cached_chapters');
}

describe('download', () => {
  it('shows the ASV and a progress indicator until the response arrives', async () => {
    services.translationSource.pauseResponses();

    await openReader();

    expect(screen.getByText(ASV_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Loading the KJV' })).toBeOnTheScreen();
  });

  it('does not show a late response in the next chapter', async () => {
    const resumeResponses = services.translationSource.pauseResponses();
    await openReader();
    services.translationSource.pauseResponses();
    await pressButton(/^Next chapter/);

    await runAction(resumeResponses);

    expect(screen.getByRole('button', { name: /^Verse 1: When therefore the Lord knew that/ })).toBeOnTheScreen();
  });
});

describe('cache', () => {
  it('stores a fetched chapter', async () => {
    await openReader();

    expect(await listCachedChapters()).toEqual([{ translation_id: 'kjv', book_id: 43, chapter: 3 }]);
  });

  it('opens a fetched chapter offline after a restart', async () => {
    await openReader();
    await runAction(() => services.networkMonitor.setOnline(false));

    await restartApp(services, { initialUrl: JOHN_3_16_URL });

    expect(await screen.findByText(KJV_TEXT)).toBeOnTheScreen();
  });

  it('does not request a cached chapter again', async () => {
    await openReader();

    await restartApp(services, { initialUrl: JOHN_3_16_URL });
    await screen.findByText(KJV_TEXT);

    expect(services.translationSource.requestPaths).toEqual([KJV_JOHN_3_PATH]);
  });

  it('shows the chapter and a message when the write fails', async () => {
    services.driver.shouldFail = (sql) => sql.includes('INTO cached_chapters');

    await openReader();

    expect(await screen.findByText(/^Couldn’t save this chapter for offline reading/)).toBeOnTheScreen();
    expect(screen.getByText(KJV_TEXT)).toBeOnTheScreen();
  });

  it('does not store a response that arrives after the setting is turned off', async () => {
    const resumeResponses = services.translationSource.pauseResponses();
    await openReader();
    await runAction(() => writeSettings(services.keyValueStore, { onlineTranslations: false }));

    await runAction(resumeResponses);

    expect(await listCachedChapters()).toEqual([]);
  });
});

describe.each(['timeout', 'network-error', 'http-error', 'invalid-response'] as const)('after %s', (failure) => {
  it('shows the ASV with the banner', async () => {
    await openReader(failure);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(ASV_TEXT)).toBeOnTheScreen();
  });

  it('caches nothing', async () => {
    await openReader(failure);

    expect(await listCachedChapters()).toEqual([]);
  });
});

it('falls back with no request when the device is offline and the chapter is not cached', async () => {
  services.networkMonitor.setOnline(false);

  await openReader();

  expect(screen.getByText('Couldn’t load the KJV while offline. Showing the ASV.')).toBeOnTheScreen();
  expect(services.translationSource.requestPaths).toEqual([]);
});

it('downloads a chapter that was opened offline when it opens again online', async () => {
  services.networkMonitor.setOnline(false);
  await openReader();
  await pressButton(/^Next chapter/);
  await runAction(() => services.networkMonitor.setOnline(true));

  await pressButton(/^Previous chapter/);

  expect(screen.getByRole('button', { name: 'Translation: KJV' })).toBeOnTheScreen();
});

it('explains a build with no server address, and offers no Retry', async () => {
  await openReader('not-configured');

  expect(screen.getByText(/^Online translations aren’t available in this version/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

describe('retry', () => {
  it('replaces the ASV and the banner with the translation', async () => {
    await openReader('timeout');
    services.translationSource.failure = null;

    await pressButton('Retry');

    expect(await screen.findByText(KJV_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it('shows progress in the banner', async () => {
    await openReader('timeout');
    services.translationSource.pauseResponses();

    await pressButton('Retry');

    expect(screen.getByText('Loading the KJV…')).toBeOnTheScreen();
  });

  it('does not happen on reconnect', async () => {
    await openReader('network-error');

    await runAction(() => services.networkMonitor.setOnline(false));
    await runAction(() => services.networkMonitor.setOnline(true));

    expect(services.translationSource.requestPaths).toEqual([KJV_JOHN_3_PATH]);
  });

  it('does not happen when the app returns to the foreground', async () => {
    await openReader('network-error');

    await setAppState('background');
    await setAppState('active');

    expect(services.translationSource.requestPaths).toEqual([KJV_JOHN_3_PATH]);
  });

  it('does not happen when the chapter opens again an hour later', async () => {
    await openReader('network-error');
    await pressButton(/^Next chapter/);
    await advanceTime(ONE_HOUR_MS);

    await pressButton(/^Previous chapter/);

    expect(services.translationSource.requestPaths).toEqual([KJV_JOHN_3_PATH, '/api/translations/kjv/43/4']);
  });
});
