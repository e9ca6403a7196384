import { createMMKV } from './support/mock-mmkv';
import { createKeyValueStore } from '../../src/native/key-value-store';
import type { KeyValueStore } from '../../src/services/key-value-store';

jest.mock('react-native-mmkv', () => jest.requireActual('./support/mock-mmkv'));

let store: KeyValueStore;

beforeEach(() => {
  store = createKeyValueStore('app');
  store.setString('settings', '{}');
  store.setString('draft', 'Private text');
});

it('opens the MMKV file with the given id', () => {
  expect(createMMKV).toHaveBeenLastCalledWith({ id: 'app' });
});

it('reads a stored value', () => {
  expect(store.getString('draft')).toBe('Private text');
});

it('deletes one key', () => {
  store.deleteKey('draft');

  expect(store.listKeys()).toEqual(['settings']);
});

it('deletes all keys', () => {
  store.deleteAllKeys();

  expect(store.listKeys()).toEqual([]);
});

it('overwrites one 16 KB page when it deletes all keys', () => {
  const storage = createMMKV();
  const setValue = jest.spyOn(storage, 'set');
  createMMKV.mockReturnValueOnce(storage);

  createKeyValueStore('app').deleteAllKeys();

  expect(setValue).toHaveBeenCalledWith('padding', ' '.repeat(16_384));
});

it.each([
  ['setString', () => store.setString('draft', 'Edited text')],
  ['deleteKey', () => store.deleteKey('draft')],
  ['deleteAllKeys', () => store.deleteAllKeys()],
])('notifies a listener once after %s', (_methodName, changeStore) => {
  const listener = jest.fn();
  store.addChangeListener(listener);

  changeStore();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = store.addChangeListener(listener);
  unsubscribe();

  store.deleteKey('draft');

  expect(listener).not.toHaveBeenCalled();
});
