import type { KeyValueStorage } from '../../src/services/storage/key-value-storage';
import type { SecureStorage } from '../../src/services/storage/secure-storage';

/** Where a fake keeps its values: a `Map` in tests, `localStorage` in the browser. */
export interface StringMap {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

export class FakeStorage implements KeyValueStorage {
  isDiskFull = false;
  private readonly values: StringMap;

  constructor(values: StringMap = new Map()) {
    this.values = values;
  }

  getItem(key: string): string | null {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): void {
    if (this.isDiskFull) {
      throw new Error(`Cannot write key ${key}: no space left on device`);
    }
    this.values.set(key, value);
  }

  removeItem(key: string): void {
    this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }
}

export class FakeSecureStorage implements SecureStorage {
  /** While `false`, every call rejects, as the Keychain does before the first unlock. */
  isAvailable = true;
  readonly values: StringMap;

  constructor(values: StringMap = new Map()) {
    this.values = values;
  }

  async getItem(key: string): Promise<string | null> {
    this.assertAvailable(key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertAvailable(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertAvailable(key);
    this.values.delete(key);
  }

  private assertAvailable(key: string): void {
    if (!this.isAvailable) {
      throw new Error(`Secure storage is unavailable for key ${key}`);
    }
  }
}
