import type { ComponentType } from 'react';

import type { Clipboard } from './clipboard';
import type { Database } from './database';
import type { FileService } from './file-service';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { NetworkMonitor } from './network-monitor';
import type { ReminderScheduler } from './reminder-scheduler';
import type { ShareService } from './share-service';
import type { SpeechEngine } from './speech-engine';
import type { TimePickerProps } from './time-picker';
import type { TranslationSource } from './translation-source';
import type { ViewCapture } from './view-capture';
import type { WakeLock } from './wake-lock';
import type { WidgetStore } from './widget-store';

/** Everything that screens need from the device. Each entry point supplies its own implementations. */
export interface Services {
  clipboard: Clipboard;
  database: Database;
  fileService: FileService;
  haptics: Haptics;
  is24HourClock: () => boolean;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  reminderScheduler: ReminderScheduler;
  shareService: ShareService;
  speechEngine: SpeechEngine;
  TimePicker: ComponentType<TimePickerProps>;
  translationSource: TranslationSource;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
  widgetStore: WidgetStore;
}
