/** Receives the downloaded fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Local paths are those of `Files`. Every method rejects with a `MediaError`. */
export interface MediaStore {
  /** Returns `key`. Sending identical content again succeeds; other content is refused. */
  upload(localPath: string, key: string): Promise<string>;
  /** Returns the path of a new temporary file with the complete content. The caller moves or removes it. */
  download(key: string, onProgress?: ProgressListener): Promise<string>;
  delete(key: string): Promise<void>;
}

/** Only `network` is retried automatically. `storage` is a local file that cannot be read or written. */
export type MediaErrorReason =
  | 'network'
  | 'session_expired'
  | 'forbidden'
  | 'not_found'
  | 'too_large'
  | 'not_an_image'
  | 'conflict'
  | 'storage';

export class MediaError extends Error {
  readonly reason: MediaErrorReason;

  constructor(reason: MediaErrorReason, detail: string) {
    super(`Media request failed with reason ${reason}: ${detail}`);
    this.name = 'MediaError';
    this.reason = reason;
  }
}
