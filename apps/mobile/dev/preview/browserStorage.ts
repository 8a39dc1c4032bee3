import type { KeyValueStorage } from '../../src/platform/keyValueStorage.ts';

export function openBrowserStorage(storageId: string): KeyValueStorage {
  const prefix = `${storageId}/`;
  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    clear: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => localStorage.removeItem(key)),
  };
}
