import { openInstrumentedDatabase } from './test-database';
import { prepareUserDatabase } from '../../src/data/migrations/prepare-user-database';
import { FakeFileService } from '../fakes/fake-file-service';
import { FakeKeyValueStore } from '../fakes/fake-key-value-store';
import { FakeNetworkMonitor } from '../fakes/fake-network-monitor';
import { FakeReminderScheduler } from '../fakes/fake-reminder-scheduler';
import { FakeShareService } from '../fakes/fake-share-service';
import { FakeSpeechEngine } from '../fakes/fake-speech-engine';
import { FakeTimePicker } from '../fakes/fake-time-picker';
import { FakeTranslationSource } from '../fakes/fake-translation-source';
import { FakeWakeLock } from '../fakes/fake-wake-lock';
import { FakeWidgetStore } from '../fakes/fake-widget-store';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Creates the services of a fresh install in airplane mode. The user database is in memory by default. */
export async function createTestServices(userDatabasePath?: string) {
  const { driver, database } = openInstrumentedDatabase(userDatabasePath);
  await prepareUserDatabase(database);
  return {
    userDatabasePath,
    driver,
    database,
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    fileService: new FakeFileService(),
    haptics: { playLightImpact: jest.fn() },
    is24HourClock: jest.fn(() => false),
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: new FakeNetworkMonitor(false),
    reminderScheduler: new FakeReminderScheduler(),
    shareService: new FakeShareService(),
    speechEngine: new FakeSpeechEngine(),
    TimePicker: FakeTimePicker,
    translationSource: new FakeTranslationSource(),
    viewCapture: { capturePng: jest.fn(async () => 'data:image/png;base64,AAAA') },
    wakeLock: new FakeWakeLock(),
    widgetStore: new FakeWidgetStore(),
  };
}
