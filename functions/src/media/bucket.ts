import type { Readable } from 'node:stream';

export interface StoredObject {
  contentType: string;
  sizeBytes: number;
  createReadStream(): Readable;
}

/** Stores immutable objects. A key comes from src/domain/media-keys.ts. */
export interface Bucket {
  /** Stores the object atomically. Returns `false`, and changes nothing, if `key` exists. */
  create(key: string, content: Buffer, contentType: string): Promise<boolean>;
  /** Returns `null` if `key` does not exist. */
  get(key: string): Promise<StoredObject | null>;
  /** Succeeds if `key` does not exist. */
  delete(key: string): Promise<void>;
}
