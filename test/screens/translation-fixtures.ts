import { writeSettings } from '../../src/data/settings/settings-store';
import { createUserDatabasePath } from '../support/test-database';
import { createTestServices, type TestServices } from '../support/test-services';

/** Creates the services of a connected device with online translations on and `translationId` selected. */
export async function createOnlineServices(translationId = 'asv'): Promise<TestServices> {
  const services = await createTestServices(createUserDatabasePath());
  services.networkMonitor.setOnline(true);
  writeSettings(services.keyValueStore, { onlineTranslations: true, translationId });
  return services;
}
