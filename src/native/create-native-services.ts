import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

import { clipboard } from './clipboard';
import { is24HourClock } from './clock-format';
import { openNativeDatabase } from './database/open-native-database';
import { fileService } from './file-service';
import { haptics } from './haptics';
import { createKeyValueStore } from './key-value-store';
import { createNetworkMonitor } from './network-monitor';
import { createReminderScheduler } from './reminder-scheduler';
import { shareService } from './share-service';
import { speechEngine } from './speech-engine';
import { DialogTimePicker, InlineTimePicker } from './time-picker';
import { viewCapture } from './view-capture';
import { createWakeLock } from './wake-lock';
import { createWidgetStore } from './widgets/widget-store';
import { createHttpTranslationSource } from '../services/http-translation-source';
import type { Services } from '../services/services';

export async function createNativeServices(): Promise<Services> {
  return {
    clipboard,
    fileService,
    haptics,
    is24HourClock,
    keyValueStore: createKeyValueStore('app'),
    networkMonitor: createNetworkMonitor(),
    reminderScheduler: createReminderScheduler(),
    shareService,
    speechEngine,
    TimePicker: Platform.OS === 'ios' ? InlineTimePicker : DialogTimePicker,
    translationSource: createHttpTranslationSource(process.env.EXPO_PUBLIC_TRANSLATIONS_URL),
    viewCapture,
    wakeLock: createWakeLock(),
    widgetStore: createWidgetStore(),
    // Opened last, so that a failure in another service leaves no connection open.
    database: await openNativeDatabase(Asset.fromModule(require('../../assets/bible.db'))),
  };
}
