import type { KeyValueStorage } from '../platform/keyValueStorage.ts';

export type ErasableStorage = KeyValueStorage & {
  /** Removes every value and ignores later writes, such as the query cache's throttled one. */
  erase: () => void;
};

export function createErasableStorage(storage: KeyValueStorage): ErasableStorage {
  let isErased = false;
  return {
    ...storage,
    setItem(key, value) {
      if (!isErased) {
        storage.setItem(key, value);
      }
    },
    erase() {
      isErased = true;
      storage.clear();
    },
  };
}
