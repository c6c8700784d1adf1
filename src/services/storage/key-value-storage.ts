/** Encrypted and synchronous: a value is durable when `setItem` returns, and a full disk throws. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}
