import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { AppThunk, RootState } from '../types';
import { MediaCache, type MediaRequest, type MediaResult } from './media-cache';
import { getCachedMediaPath } from './media-paths';
import { startPrefetch } from './media-prefetch';

const cachesByServices = new WeakMap<Services, MediaCache>();

/** Each user and role gets a new cache, so that nobody joins a download that another token authorised. */
function getMediaCache(
  getState: () => RootState,
  services: Services,
): MediaCache {
  const existingCache = cachesByServices.get(services);
  if (existingCache?.isSessionActive()) {
    return existingCache;
  }
  const { ownerKey } = getState().cache;
  const cache = new MediaCache({
    services,
    isSessionActive: () =>
      ownerKey !== null && getState().cache.ownerKey === ownerKey,
  });
  cachesByServices.set(services, cache);
  return cache;
}

/** Finds the file of `key` among the waiting uploads or in the cache, or downloads it. Never rejects. */
export function loadMediaFile(
  key: string,
  request: MediaRequest = {},
): AppThunk<Promise<MediaResult>> {
  return (_dispatch, getState, services) =>
    getMediaCache(getState, services).loadFile(key, request);
}

/** Downloads `keys` in the background and makes them the only pinned keys. Returns an effect's cleanup function. */
export function prefetchMedia(keys: readonly string[]): AppThunk<Unsubscribe> {
  return (_dispatch, getState, services) =>
    startPrefetch(getMediaCache(getState, services), services, keys);
}

/** Removes a cached file that cannot be rendered. A photo that waits for upload stays. Never rejects. */
export function evictMedia(key: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { files, logger }) =>
    files
      .removePath(getCachedMediaPath(key))
      .catch(error => logger.logError(`Cannot evict key ${key}`, error));
}
