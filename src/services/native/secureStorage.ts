import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorageAdapter} from '../interfaces';

/** Each key is its own keychain service, because a write replaces the service's entry. */
export const secureStorage: SecureStorageAdapter = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // The default accessibility lets a backup move the entry to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
