import { readSettings, writeSettings } from '../../src/data/settings/settings-store';
import { FakeKeyValueStore } from '../fakes/fake-key-value-store';

it('keeps a stored false that differs from the default', () => {
  const store = new FakeKeyValueStore();

  writeSettings(store, { reminderShowsVerse: false });

  expect(readSettings(store).reminderShowsVerse).toBe(false);
});

it.each([
  ['fontSize', '99', 19],
  ['fontSize', '{"truncated', 19],
  ['lineSpacing', '"wide"', 1.6],
  ['appearance', '"sepia"', 'system'],
  ['speechRate', '0', 1],
  ['cardBackground', '4', 0],
  ['reminderTime', '"25:00"', '07:30'],
  ['onlineTranslations', '"true"', false],
  ['translationId', '"../kjv"', 'asv'],
])('uses the default when %s is stored as %s', (name, json, expected) => {
  const store = new FakeKeyValueStore();

  store.setString(`settings.${name}`, json);

  expect(readSettings(store)[name]).toBe(expected);
});

it('keeps the other settings when one is invalid', () => {
  const store = new FakeKeyValueStore();
  writeSettings(store, { lineSpacing: 2 });

  store.setString('settings.fontSize', 'invalid');

  expect(readSettings(store).lineSpacing).toBe(2);
});
