import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from './secure-storage';

const ACCOUNT_NAME = 'glanzzeit';

export interface PhoneSecureStorage extends SecureStorage {
  removeAllItems(): Promise<void>;
}

/** Each key is one Keychain service. */
export function createPhoneSecureStorage(): PhoneSecureStorage {
  async function removeItem(key: string): Promise<void> {
    await resetGenericPassword({ service: key });
  }

  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? null : credentials.password;
    },
    async setItem(key, value) {
      const result = await setGenericPassword(ACCOUNT_NAME, value, {
        service: key,
        // Readable by background tasks while the phone is locked, and absent from backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The Keychain did not store key=${key}.`);
      }
    },
    removeItem,
    async removeAllItems() {
      for (const key of await getAllGenericPasswordServices()) {
        await removeItem(key);
      }
    },
  };
}
