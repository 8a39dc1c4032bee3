import type { KeyValueStorage } from '../../src/platform/keyValueStorage.ts';
import type { SecretStorage } from '../../src/platform/secretStorage.ts';

/** Keeps secrets unencrypted in `storage`. */
export function createPlainSecretStorage(storage: KeyValueStorage): SecretStorage {
  return {
    getSecret: (key) => Promise.resolve(storage.getItem(key)),
    setSecret(key, value) {
      storage.setItem(key, value);
      return Promise.resolve();
    },
  };
}
