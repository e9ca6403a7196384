import { createMMKV } from 'react-native-mmkv';

import { createChangeEmitter } from '../services/change-emitter';
import type { KeyValueStore } from '../services/key-value-store';

/** The largest memory page on iOS and Android. */
const MAX_PAGE_BYTE_COUNT = 16_384;

/** Opens the MMKV file named `storeId`. Listeners observe only the writes made through the returned object. */
export function createKeyValueStore(storeId: string): KeyValueStore {
  const storage = createMMKV({ id: storeId });
  const { addChangeListener, emitChange } = createChangeEmitter();
  return {
    addChangeListener,
    getString: (key) => storage.getString(key),
    listKeys: () => storage.getAllKeys(),
    setString(key, value) {
      storage.set(key, value);
      emitChange();
    },
    deleteKey(key) {
      storage.remove(key);
      emitChange();
    },
    deleteAllKeys() {
      // clearAll truncates the file to one page and does not erase that page, so a page-sized value overwrites it.
      storage.clearAll();
      storage.set('padding', ' '.repeat(MAX_PAGE_BYTE_COUNT));
      storage.clearAll();
      emitChange();
    },
  };
}
