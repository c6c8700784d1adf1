import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../services/storage/key-value-storage';

export interface PersistStorage extends Storage {
  /** Repeats the writes that have failed, and throws if one fails again. */
  retryFailedWrites(): void;
}

/** redux-persist neither reports nor repeats a failed write, but the queue must know of one. */
export function createPersistStorage(storage: KeyValueStorage): PersistStorage {
  const unwrittenValues = new Map<string, string>();

  function writeValue(key: string, value: string): void {
    unwrittenValues.set(key, value);
    storage.setItem(key, value);
    unwrittenValues.delete(key);
  }

  return {
    getItem: async (key: string) => storage.getItem(key),
    setItem: async (key: string, value: string) => writeValue(key, value),
    removeItem: async (key: string) => storage.removeItem(key),
    retryFailedWrites() {
      for (const [key, value] of [...unwrittenValues]) {
        writeValue(key, value);
      }
    },
  };
}
