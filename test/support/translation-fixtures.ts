import { pressButton, pressByRole } from './interactions';
import { renderApp } from './render-app';
import { createUserDatabasePath } from './test-database';
import { createTestServices, type TestServices } from './test-services';
import { writeSettings } from '../../src/data/settings/settings-store';

// The words that tell John 3:16 apart in each translation.
export const ASV_TEXT = /whosoever believeth on him should not perish/;
export const KJV_TEXT = /but have everlasting life/;
export const WEB_TEXT = /he gave his one and only Son/;

/** Creates the services of a connected device with online translations on and `translationId` selected. */
export async function createOnlineServices(translationId = 'asv'): Promise<TestServices> {
  const services = await createTestServices(createUserDatabasePath());
  services.networkMonitor.setOnline(true);
  writeSettings(services.keyValueStore, { onlineTranslations: true, translationId });
  return services;
}

export async function renderOnlineApp(translationId: string, initialUrl: string): Promise<TestServices> {
  return renderApp({ initialUrl, services: await createOnlineServices(translationId) });
}

export async function selectTranslation(name: string): Promise<void> {
  await pressButton(/^Translation:/);
  await pressByRole('radio', name);
}
