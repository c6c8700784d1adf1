import { v4 as createUuid } from 'uuid';
import { BackendError } from '../src/services/backend/backend-error';
import {
  assertSuccessStatus,
  getAuthorizationHeaders,
  getMediaUrl,
} from '../src/services/media/media-protocol';
import {
  MediaError,
  type MediaErrorReason,
  type MediaStore,
  type ProgressListener,
} from '../src/services/media/media-store';
import type { Bytes } from './fakes/fake-files';
import { Gate } from './fakes/gate';

const REQUEST_TIMEOUT_MS = 30_000;

export interface FakeMediaStoreOptions {
  functionsUrl: string;
  getIdToken(): Promise<string>;
  files: {
    readFile(path: string): Promise<Bytes>;
    writeFile(path: string, content: Bytes): Promise<void>;
  };
}

function throwStorageError(cause: unknown): never {
  throw new MediaError('storage', String(cause));
}

/** A client of the real `media` function that uses `fetch` in place of the phone's file transfer. */
export class FakeMediaStore implements MediaStore {
  /** While set, every upload rejects with this reason. */
  uploadErrorReason: MediaErrorReason | null = null;
  /** While a gate is closed, its transfers stay pending. */
  readonly uploadGate = new Gate();
  readonly downloadGate = new Gate();
  readonly uploadedKeys: string[] = [];
  readonly downloadedKeys: string[] = [];
  private readonly options: FakeMediaStoreOptions;

  constructor(options: FakeMediaStoreOptions) {
    this.options = options;
  }

  async upload(localPath: string, key: string): Promise<string> {
    await this.uploadGate.waitUntilOpen();
    if (this.uploadErrorReason) {
      throw new MediaError(this.uploadErrorReason, `Upload of key ${key}`);
    }
    const content = await this.options.files
      .readFile(localPath)
      .catch(throwStorageError);
    await this.sendRequest('PUT', key, content);
    this.uploadedKeys.push(key);
    return key;
  }

  async download(key: string, onProgress?: ProgressListener): Promise<string> {
    onProgress?.(0);
    await this.downloadGate.waitUntilOpen();
    const content = await this.sendRequest('GET', key);
    const path = `temporary/${createUuid()}`;
    await this.options.files.writeFile(path, content).catch(throwStorageError);
    this.downloadedKeys.push(key);
    onProgress?.(1);
    return path;
  }

  async delete(key: string): Promise<void> {
    await this.sendRequest('DELETE', key);
  }

  private async sendRequest(
    method: 'GET' | 'PUT' | 'DELETE',
    key: string,
    body?: Bytes,
  ): Promise<Bytes> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const idToken = await this.options.getIdToken();
      const response = await fetch(
        getMediaUrl(this.options.functionsUrl, key),
        {
          method,
          headers: {
            ...getAuthorizationHeaders(idToken),
            'Content-Type': 'application/octet-stream',
          },
          body,
          signal: controller.signal,
        },
      );
      const content = new Uint8Array(await response.arrayBuffer());
      assertSuccessStatus(response.status, key);
      return content;
    } catch (error) {
      if (error instanceof MediaError) {
        throw error;
      }
      const isSignedOut =
        error instanceof BackendError && error.reason !== 'network';
      throw new MediaError(
        isSignedOut ? 'session_expired' : 'network',
        `${method} of key ${key}: ${String(error)}`,
      );
    } finally {
      clearTimeout(timer);
    }
  }
}
