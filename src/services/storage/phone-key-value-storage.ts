import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { createMMKV, existsMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './key-value-storage';
import type { PhoneSecureStorage } from './phone-secure-storage';

const DATABASE_ID = 'glanzzeit';
const ENCRYPTION_KEY_NAME = 'storage.encryptionKey';
/** MMKV takes a key of at most 32 characters, and hexadecimal needs two for each byte. */
const ENCRYPTION_KEY_BYTE_COUNT = 16;

async function createEncryptionKey(
  secureStorage: PhoneSecureStorage,
): Promise<string> {
  // On iOS the Keychain outlives an uninstall, with the previous sign-in and PIN hash.
  await secureStorage.removeAllItems();
  const encryptionKey = bytesToHex(randomBytes(ENCRYPTION_KEY_BYTE_COUNT));
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, encryptionKey);
  return encryptionKey;
}

async function readEncryptionKey(
  secureStorage: PhoneSecureStorage,
): Promise<string> {
  const encryptionKey = await secureStorage.getItem(ENCRYPTION_KEY_NAME);
  if (encryptionKey === null) {
    throw new Error(
      `The MMKV database id=${DATABASE_ID} exists, but the Keychain has no ${ENCRYPTION_KEY_NAME}.`,
    );
  }
  return encryptionKey;
}

/**
 * Rejects, leaving the database untouched, if its key cannot be read: MMKV discards content that it
 * cannot decrypt, and that content includes the unsent queue.
 */
export async function openPhoneKeyValueStorage(
  secureStorage: PhoneSecureStorage,
): Promise<KeyValueStorage> {
  const encryptionKey = existsMMKV(DATABASE_ID)
    ? await readEncryptionKey(secureStorage)
    : await createEncryptionKey(secureStorage);
  const database = createMMKV({
    id: DATABASE_ID,
    encryptionKey,
    encryptionType: 'AES-256',
    // After a power loss during a write, the default strategy discards every key.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getItem: key => database.getString(key) ?? null,
    setItem: (key, value) => database.set(key, value),
    removeItem: key => {
      database.remove(key);
    },
    getAllKeys: () => database.getAllKeys(),
  };
}
