import * as Keychain from 'react-native-keychain';
import { createMMKV, existsMMKV } from 'react-native-mmkv';
import { openPhoneKeyValueStorage } from './phone-key-value-storage';
import { createPhoneSecureStorage } from './phone-secure-storage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'aesGcm' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(),
  existsMMKV: jest.fn(),
}));

const secureStorage = createPhoneSecureStorage();
const keychainItems = new Map();

beforeEach(() => {
  jest.resetAllMocks();
  keychainItems.clear();
  Keychain.getAllGenericPasswordServices.mockImplementation(async () => [
    ...keychainItems.keys(),
  ]);
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) => keychainItems.get(service) ?? false,
  );
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    keychainItems.delete(service),
  );
  Keychain.setGenericPassword.mockImplementation(
    async (_account, password, { service }) => {
      keychainItems.set(service, { password });
      return { service };
    },
  );
  createMMKV.mockReturnValue({ getString: () => undefined });
});

describe('secure storage', () => {
  it('returns null for an absent key', async () => {
    expect(await secureStorage.getItem('pin')).toBeNull();
  });

  it('rejects a read while the Keychain is unavailable', async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error('Locked'));

    await expect(secureStorage.getItem('pin')).rejects.toThrow('Locked');
  });

  it('rejects a write that the library answers with false', async () => {
    Keychain.setGenericPassword.mockResolvedValue(false);

    await expect(secureStorage.setItem('pin', 'hash')).rejects.toThrow(
      'key=pin',
    );
  });

  it('keeps items on this device only', async () => {
    await secureStorage.setItem('pin', 'hash');

    const options = Keychain.setGenericPassword.mock.lastCall[2];
    expect(options.accessible).toBe('thisDeviceOnly');
  });
});

describe('the first launch', () => {
  beforeEach(() => existsMMKV.mockReturnValue(false));

  it('encrypts the database with a key that the next launch reads', async () => {
    await openPhoneKeyValueStorage(secureStorage);
    existsMMKV.mockReturnValue(true);
    await openPhoneKeyValueStorage(secureStorage);

    const [[first], [second]] = createMMKV.mock.calls;
    expect(first.encryptionKey).toMatch(/^[0-9a-f]{32}$/);
    expect(second.encryptionKey).toBe(first.encryptionKey);
  });

  it('removes the Keychain items of a previous installation', async () => {
    await secureStorage.setItem('pin', 'hash');

    await openPhoneKeyValueStorage(secureStorage);

    expect(await secureStorage.getItem('pin')).toBeNull();
  });

  it('creates no database if the key cannot be stored', async () => {
    Keychain.setGenericPassword.mockRejectedValue(new Error('Locked'));

    await expect(openPhoneKeyValueStorage(secureStorage)).rejects.toThrow();
    expect(createMMKV).not.toHaveBeenCalled();
  });

  it('returns null for an absent value', async () => {
    const storage = await openPhoneKeyValueStorage(secureStorage);

    expect(storage.getItem('queue')).toBeNull();
  });
});

describe('an existing database', () => {
  it.each([
    ['unavailable', () => Promise.reject(new Error('Locked'))],
    ['absent', () => Promise.resolve(false)],
  ])('stays untouched if its key is %s', async (_state, readKey) => {
    existsMMKV.mockReturnValue(true);
    Keychain.getGenericPassword.mockImplementation(readKey);

    await expect(openPhoneKeyValueStorage(secureStorage)).rejects.toThrow();
    expect(createMMKV).not.toHaveBeenCalled();
    expect(Keychain.setGenericPassword).not.toHaveBeenCalled();
    expect(Keychain.resetGenericPassword).not.toHaveBeenCalled();
  });
});
