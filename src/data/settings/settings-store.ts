import type { z } from 'zod';

import { settingsSchema, type Settings } from '../../domain/settings';
import type { KeyValueStore } from '../../services/key-value-store';
import { readStoredValue, writeStoredValue, type StoredValue } from '../stored-value';

const SETTING_NAMES = settingsSchema.keyof().options;
const SETTING_SCHEMAS: { [Name in keyof Settings]: z.ZodType<Settings[Name]> } = settingsSchema.shape;

/** Each setting has its own key, so one damaged value cannot affect the others. */
export function getStoredSetting<Name extends keyof Settings>(name: Name): StoredValue<Settings[Name]> {
  return { key: `settings.${name}`, schema: SETTING_SCHEMAS[name] };
}

export function readSettings(store: KeyValueStore): Settings {
  const entries = SETTING_NAMES.map((name) => [name, readStoredValue(store, getStoredSetting(name))]);
  return settingsSchema.parse(Object.fromEntries(entries));
}

export function writeSettings(store: KeyValueStore, changes: Partial<Settings>): void {
  for (const name of SETTING_NAMES) {
    const value = changes[name];
    if (value !== undefined) writeStoredValue(store, getStoredSetting(name), value);
  }
}
