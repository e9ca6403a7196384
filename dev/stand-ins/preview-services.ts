import { browserFileService } from './browser-file-service';
import { browserKeyValueStore } from './browser-key-value-store';
import { browserShareService } from './browser-share-service';
import { BrowserSpeechEngine } from './browser-speech-engine';
import { openBrowserDriver } from './browser-sqlite-driver';
import { BrowserTimePicker } from './browser-time-picker';
import { browserViewCapture } from './browser-view-capture';
import { createDatabase } from '../../src/services/database';
import { createHttpTranslationSource } from '../../src/services/http-translation-source';
import type { Services } from '../../src/services/services';
import type { SystemUi } from '../../src/services/system-ui';
import { FakeNetworkMonitor } from '../../test/fakes/fake-network-monitor';
import { FakeReminderScheduler } from '../../test/fakes/fake-reminder-scheduler';
import { FakeWakeLock } from '../../test/fakes/fake-wake-lock';
import { FakeWidgetStore } from '../../test/fakes/fake-widget-store';
import { FAKE_TRANSLATIONS_PORT } from '../ports';

/** The stand-ins that the side panel reads and controls. */
export const standIns = {
  networkMonitor: new FakeNetworkMonitor(true),
  reminderScheduler: new FakeReminderScheduler(),
  speechEngine: new BrowserSpeechEngine(),
  widgetStore: new FakeWidgetStore(),
};

window.addEventListener('online', () => standIns.networkMonitor.setOnline(true));
window.addEventListener('offline', () => standIns.networkMonitor.setOnline(false));

/** A browser has no splash screen. */
export const browserSystemUi: SystemUi = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
  setRootBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
  hideSplashScreen() {},
};

export async function createPreviewServices(): Promise<Services> {
  const translationsUrl = process.env.EXPO_PUBLIC_TRANSLATIONS_URL ?? `http://127.0.0.1:${FAKE_TRANSLATIONS_PORT}`;
  return {
    ...standIns,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    database: createDatabase(await openBrowserDriver()),
    fileService: browserFileService,
    haptics: { playLightImpact: () => undefined },
    is24HourClock: () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
    keyValueStore: browserKeyValueStore,
    shareService: browserShareService,
    TimePicker: BrowserTimePicker,
    translationSource: createHttpTranslationSource(translationsUrl),
    viewCapture: browserViewCapture,
    wakeLock: new FakeWakeLock(),
  };
}
