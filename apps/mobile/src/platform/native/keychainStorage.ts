import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { SecretStorage } from '../secretStorage.ts';
import { createMmkvStorage } from './mmkvStorage.ts';

export function createKeychainStorage(): SecretStorage {
  // The iOS keychain outlives an uninstall, so only keys that this installation wrote are read.
  const writtenKeys = createMmkvStorage('keychain-keys');
  return {
    async getSecret(key) {
      if (writtenKeys.getItem(key) === null) {
        return null;
      }
      const entry = await getGenericPassword({ service: key });
      return entry ? entry.password : null;
    },
    async setSecret(key, value) {
      // This accessibility level lets a token refresh succeed while the screen is locked.
      await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      writtenKeys.setItem(key, 'true');
    },
  };
}
