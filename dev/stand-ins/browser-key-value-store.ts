import { listStorageKeys } from './local-storage';
import type { KeyValueStore } from '../../src/services/key-value-store';
import { ListenerSet } from '../../test/fakes/listener-set';

const KEY_PREFIX = 'app.';

const changeListeners = new ListenerSet();

export const browserKeyValueStore: KeyValueStore = {
  getString: (key) => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  setString(key, value) {
    localStorage.setItem(KEY_PREFIX + key, value);
    changeListeners.emitEvent();
  },
  listKeys: () => listStorageKeys(KEY_PREFIX).map((key) => key.slice(KEY_PREFIX.length)),
  deleteKey(key) {
    localStorage.removeItem(KEY_PREFIX + key);
    changeListeners.emitEvent();
  },
  deleteAllKeys() {
    for (const key of listStorageKeys(KEY_PREFIX)) localStorage.removeItem(key);
    changeListeners.emitEvent();
  },
  addChangeListener: (listener) => changeListeners.addListener(listener),
};
