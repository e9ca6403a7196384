import { screen } from '@testing-library/react-native';

import { readSettings, writeSettings } from '../../src/data/settings/settings-store';
import { pressButton, pressByRole, runAction } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { ASV_TEXT, createOnlineServices, KJV_TEXT, selectTranslation } from '../support/translation-fixtures';

const JOHN_3_16_URL = '/read/43/3?verse=16';

function listOptionNames(): string[] {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

describe('the Online translations setting', () => {
  it('is off on a fresh install', async () => {
    await renderApp({ initialUrl: '/settings' });

    expect(await screen.findByRole('switch', { name: 'Online translations' })).not.toBeChecked();
  });

  it('turns on from Settings', async () => {
    const { keyValueStore } = await renderApp({ initialUrl: '/settings' });

    await pressByRole('switch', 'Online translations');

    expect(readSettings(keyValueStore).onlineTranslations).toBe(true);
  });
});

describe('after the setting is turned off with the KJV selected', () => {
  async function openReader() {
    const services = await createOnlineServices('kjv');
    writeSettings(services.keyValueStore, { onlineTranslations: false });
    return renderApp({ initialUrl: JOHN_3_16_URL, services });
  }

  it('shows the ASV', async () => {
    await openReader();

    expect(await screen.findByText(ASV_TEXT)).toBeOnTheScreen();
  });

  it('offers only the ASV', async () => {
    await openReader();

    await pressButton('Translation: ASV');

    expect(listOptionNames()).toEqual(['American Standard Version']);
  });

  it('makes no request', async () => {
    const { translationSource } = await openReader();

    await pressButton(/^Next chapter/);
    await pressButton('Translation: ASV');

    expect(translationSource.requestPaths).toEqual([]);
  });
});

describe('while the setting is on', () => {
  async function openReader() {
    return renderApp({ initialUrl: JOHN_3_16_URL, services: await createOnlineServices() });
  }

  it('offers the translations of the server', async () => {
    await openReader();

    await pressButton('Translation: ASV');

    expect(listOptionNames()).toEqual(['American Standard Version', 'King James Version', 'World English Bible']);
  });

  it('offers only the ASV once the device goes offline', async () => {
    const { networkMonitor } = await openReader();
    await pressButton('Translation: ASV');

    await runAction(() => networkMonitor.setOnline(false));

    expect(listOptionNames()).toEqual(['American Standard Version']);
  });

  it('does not repeat a failed list request when the selector opens again', async () => {
    const { translationSource } = await openReader();
    translationSource.failure = 'http-error';
    await pressButton('Translation: ASV');
    await pressButton('Close');

    await pressButton('Translation: ASV');

    expect(translationSource.requestPaths).toEqual(['/api/translations']);
  });

  it('shows the same verse in the chosen translation', async () => {
    await openReader();

    await selectTranslation('King James Version');

    expect(await screen.findByText(KJV_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Translation: KJV' })).toBeOnTheScreen();
  });
});
