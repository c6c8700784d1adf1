import {
  MediaError,
  type ProgressListener,
} from '../../services/media/media-store';
import type { Services } from '../../services/services';
import { trimCache } from './cache-eviction';
import { createLifoLimiter } from './lifo-limiter';
import { getCachedMediaPath, getUploadPath } from './media-paths';
import { readMediaFormat } from './read-media-format';

export const MAX_CONCURRENT_DOWNLOADS = 3;
/** Listing the cache after every thumbnail would be quadratic. */
const TRIM_INTERVAL_BYTES = 5 * 1024 * 1024;

export type MediaResult =
  | { status: 'ready'; uri: string }
  | { status: 'offline' | 'missing' | 'failed' | 'cancelled' };

export interface MediaRequest {
  onProgress?: ProgressListener;
  /** A download that has not started is dropped once all of its requests are aborted. */
  signal?: AbortSignal;
  /** Bypasses the limiter, so that a prefetch never occupies a slot of the user's downloads. */
  isPrefetch?: boolean;
}

export interface MediaCacheContext {
  services: Pick<Services, 'clock' | 'files' | 'logger' | 'media' | 'storage'>;
  /** False once the user for whom the cache was created has signed out. */
  isSessionActive(): boolean;
}

interface Download {
  requests: MediaRequest[];
  result: Promise<MediaResult>;
}

/** The files of one signed-in user. The content behind a key never changes, so nothing is revalidated. */
export class MediaCache {
  private readonly downloadsByKey = new Map<string, Download>();
  private readonly usedAtByPath = new Map<string, number>();
  private readonly runLimited = createLifoLimiter(MAX_CONCURRENT_DOWNLOADS);
  private bytesSinceTrim = TRIM_INTERVAL_BYTES;
  private readonly context: MediaCacheContext;

  constructor(context: MediaCacheContext) {
    this.context = context;
  }

  isSessionActive(): boolean {
    return this.context.isSessionActive();
  }

  /** Never rejects. */
  async loadFile(key: string, request: MediaRequest): Promise<MediaResult> {
    try {
      const localPath = await this.findLocalPath(key);
      if (localPath) {
        return this.openPath(localPath);
      }
      return await this.joinDownload(key, request);
    } catch (error) {
      if (error instanceof MediaError && error.reason === 'network') {
        return { status: 'offline' };
      }
      if (error instanceof MediaError && error.reason === 'not_found') {
        return { status: 'missing' };
      }
      this.context.services.logger.logError(`Cannot load key ${key}`, error);
      return { status: 'failed' };
    }
  }

  /** The order follows the sender's move, so that a file in transit is found in one of the two. */
  private async findLocalPath(key: string): Promise<string | null> {
    const { files } = this.context.services;
    const file =
      (await files.getFileInfo(getUploadPath(key))) ??
      (await files.getFileInfo(getCachedMediaPath(key)));
    return file?.path ?? null;
  }

  private openPath(path: string): MediaResult {
    const { clock, files } = this.context.services;
    this.usedAtByPath.set(path, clock.getNow());
    return { status: 'ready', uri: files.getUri(path) };
  }

  private joinDownload(
    key: string,
    request: MediaRequest,
  ): Promise<MediaResult> {
    const runningDownload = this.downloadsByKey.get(key);
    if (runningDownload) {
      runningDownload.requests.push(request);
      return runningDownload.result;
    }
    const requests = [request];
    const runDownload = async (): Promise<MediaResult> => {
      try {
        return await this.downloadFile(key, requests);
      } finally {
        this.downloadsByKey.delete(key);
      }
    };
    const result = request.isPrefetch
      ? runDownload()
      : this.runLimited(runDownload);
    this.downloadsByKey.set(key, { requests, result });
    return result;
  }

  private async downloadFile(
    key: string,
    requests: readonly MediaRequest[],
  ): Promise<MediaResult> {
    const { files, media } = this.context.services;
    // Another download of `key` may have finished during the first lookup.
    const localPath = await this.findLocalPath(key);
    if (localPath) {
      return this.openPath(localPath);
    }
    if (
      !this.isSessionActive() ||
      requests.every(({ signal }) => signal?.aborted)
    ) {
      return { status: 'cancelled' };
    }
    const temporaryPath = await media.download(key, fraction =>
      requests.forEach(request => request.onProgress?.(fraction)),
    );
    try {
      return await this.storeFile(key, temporaryPath);
    } finally {
      await files.removePath(temporaryPath);
    }
  }

  private async storeFile(
    key: string,
    temporaryPath: string,
  ): Promise<MediaResult> {
    const { files } = this.context.services;
    const file = await files.getFileInfo(temporaryPath);
    if (!file || !(await readMediaFormat(files, file))) {
      throw new Error(`Key ${key} is not a complete JPEG, PNG or PDF file`);
    }
    const cachedPath = getCachedMediaPath(key);
    await files.moveFile(temporaryPath, cachedPath);
    // Checked after the move, because sign-out may clear the cache while the move runs.
    if (!this.isSessionActive()) {
      await files.removePath(cachedPath);
      return { status: 'cancelled' };
    }
    const result = this.openPath(cachedPath);
    await this.trimIfDue(file.sizeBytes);
    return result;
  }

  private async trimIfDue(addedBytes: number): Promise<void> {
    this.bytesSinceTrim += addedBytes;
    if (this.bytesSinceTrim < TRIM_INTERVAL_BYTES) {
      return;
    }
    this.bytesSinceTrim = 0;
    const { services } = this.context;
    await trimCache(services, this.usedAtByPath).catch(error =>
      services.logger.logError('Cannot trim the media cache', error),
    );
  }
}
