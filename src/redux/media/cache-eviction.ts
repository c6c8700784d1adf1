import { z } from 'zod';
import type { Services } from '../../services/services';
import type { KeyValueStorage } from '../../services/storage/key-value-storage';
import { getCachedMediaPath, MEDIA_CACHE_DIRECTORY } from './media-paths';

/** Pinned files do not count, so that many safety sheets cannot displace everything else. */
export const MAX_CACHE_BYTES = 150 * 1024 * 1024;

const PINNED_KEYS_STORAGE_KEY = 'media/pinnedKeys';

/** Stored, because after a restart an eviction can run before the next prefetch. */
export function savePinnedKeys(
  storage: KeyValueStorage,
  keys: readonly string[],
): void {
  storage.setItem(PINNED_KEYS_STORAGE_KEY, JSON.stringify(keys));
}

function readPinnedPaths(storage: KeyValueStorage): Set<string> {
  const json = storage.getItem(PINNED_KEYS_STORAGE_KEY) ?? '[]';
  const keys = z.array(z.string()).parse(JSON.parse(json));
  return new Set(keys.map(getCachedMediaPath));
}

/** Removes the least recently used files until the rest fits `MAX_CACHE_BYTES`. The most recent one always stays. */
export async function trimCache(
  { files, storage }: Pick<Services, 'files' | 'storage'>,
  usedAtByPath: ReadonlyMap<string, number>,
): Promise<void> {
  const cachedFiles = await files.listFiles(MEDIA_CACHE_DIRECTORY);
  const pinnedPaths = readPinnedPaths(storage);
  const candidates = cachedFiles
    .filter(file => !pinnedPaths.has(file.path))
    .map(file => ({
      ...file,
      usedAt: usedAtByPath.get(file.path) ?? file.modifiedAt,
    }))
    .sort((first, second) => first.usedAt - second.usedAt);

  let totalBytes = candidates.reduce((sum, file) => sum + file.sizeBytes, 0);
  for (const file of candidates.slice(0, -1)) {
    if (totalBytes <= MAX_CACHE_BYTES) {
      return;
    }
    await files.removePath(file.path);
    totalBytes -= file.sizeBytes;
  }
}
