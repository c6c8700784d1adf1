import BlobUtil, {
  type FetchBlobResponse,
  type ReactNativeBlobUtilResponseInfo,
  type StatefulPromise,
} from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { MAX_UPLOAD_BYTES } from '../../domain/media-keys';
import { SECOND_MS } from '../../domain/time/units';
import { BackendError } from '../backend/backend-error';
import {
  createParentDirectory,
  createPhoneFiles,
  getAbsolutePath,
} from '../files/phone-files';
import {
  assertSuccessStatus,
  DOWNLOAD_DIRECTORY,
  getAuthorizationHeaders,
  getMediaUrl,
} from './media-protocol';
import {
  MediaError,
  type MediaStore,
  type ProgressListener,
} from './media-store';

export const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
/** Upload progress counts bytes given to the socket's buffer, which a slow connection drains much later. */
export const UPLOAD_IDLE_TIMEOUT_MS = 120 * SECOND_MS;

export interface PhoneMediaStoreOptions {
  functionsUrl: string;
  getIdToken(): Promise<string>;
}

/** Cancels `request` after `idleTimeoutMs` without progress. On Android a download has no native read timeout. */
async function awaitResponse(
  request: StatefulPromise<FetchBlobResponse>,
  idleTimeoutMs: number,
  onProgress?: ProgressListener,
): Promise<ReactNativeBlobUtilResponseInfo> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => request.cancel(), idleTimeoutMs);
  }
  restartTimer();
  void request.uploadProgress(restartTimer);
  void request.progress((receivedBytes, totalBytes) => {
    restartTimer();
    if (totalBytes > 0) {
      onProgress?.(Math.min(receivedBytes / totalBytes, 1));
    }
  });
  try {
    return (await request).info();
  } catch (error) {
    throw new MediaError('network', String(error));
  } finally {
    clearTimeout(timer);
  }
}

/** HTTP/2 sends header names in lower case, and Android passes them on unchanged. */
function getContentLength(headers: Record<string, string>): number {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-length',
  );
  return Number(header?.[1]);
}

function throwStorageError(error: unknown): never {
  throw new MediaError('storage', String(error));
}

export function createPhoneMediaStore({
  functionsUrl,
  getIdToken,
}: PhoneMediaStoreOptions): MediaStore {
  const files = createPhoneFiles();

  async function getHeaders(): Promise<Record<string, string>> {
    try {
      return getAuthorizationHeaders(await getIdToken());
    } catch (error) {
      const isRefused =
        error instanceof BackendError && error.reason !== 'network';
      throw new MediaError(
        isRefused ? 'session_expired' : 'network',
        String(error),
      );
    }
  }

  async function upload(localPath: string, key: string): Promise<string> {
    // For a missing file the library would send an empty body or report a network error.
    const file = await files.getFileInfo(localPath).catch(throwStorageError);
    if (!file) {
      throw new MediaError('storage', `No file at localPath ${localPath}`);
    }
    if (file.sizeBytes > MAX_UPLOAD_BYTES) {
      throw new MediaError('too_large', `sizeBytes is ${file.sizeBytes}`);
    }
    const headers = await getHeaders();
    const { status } = await awaitResponse(
      BlobUtil.config({ timeout: UPLOAD_IDLE_TIMEOUT_MS }).fetch(
        'PUT',
        getMediaUrl(functionsUrl, key),
        { ...headers, 'Content-Type': 'application/octet-stream' },
        BlobUtil.wrap(getAbsolutePath(localPath)),
      ),
      UPLOAD_IDLE_TIMEOUT_MS,
    );
    assertSuccessStatus(status, key);
    return key;
  }

  async function downloadToPath(
    key: string,
    path: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const headers = await getHeaders();
    await createParentDirectory(path).catch(throwStorageError);
    const response = await awaitResponse(
      BlobUtil.config({ path: getAbsolutePath(path) }).fetch(
        'GET',
        getMediaUrl(functionsUrl, key),
        // A compressed response would not have the file's Content-Length.
        { ...headers, 'Accept-Encoding': 'identity' },
      ),
      IDLE_TIMEOUT_MS,
      onProgress,
    );
    assertSuccessStatus(response.status, key);
    const file = await files.getFileInfo(path).catch(throwStorageError);
    const expectedBytes = getContentLength(response.headers);
    if (file?.sizeBytes !== expectedBytes) {
      throw new MediaError(
        'network',
        `Received ${file?.sizeBytes} of ${expectedBytes} bytes for key ${key}`,
      );
    }
  }

  async function download(
    key: string,
    onProgress?: ProgressListener,
  ): Promise<string> {
    const path = `${DOWNLOAD_DIRECTORY}/${createUuid()}`;
    try {
      await downloadToPath(key, path, onProgress);
      return path;
    } catch (error) {
      // The library also writes error responses and partial bodies to `path`.
      await files.removePath(path).catch(throwStorageError);
      throw error;
    }
  }

  async function deleteMedia(key: string): Promise<void> {
    const headers = await getHeaders();
    const { status } = await awaitResponse(
      BlobUtil.fetch('DELETE', getMediaUrl(functionsUrl, key), headers),
      IDLE_TIMEOUT_MS,
    );
    assertSuccessStatus(status, key);
  }

  return { upload, download, delete: deleteMedia };
}
