import { renderApp } from './render-app';
import { createTestServices } from './test-services';
import { writeSettings } from '../../src/data/settings/settings-store';

export async function renderEnabledReminder({ hasExactAlarmSetting = false } = {}) {
  const services = await createTestServices();
  services.reminderScheduler.hasExactAlarmSetting = hasExactAlarmSetting;
  writeSettings(services.keyValueStore, { reminderEnabled: true, reminderTime: '07:30' });
  return renderApp({ initialUrl: '/settings', services });
}
