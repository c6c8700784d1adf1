import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import { savePinnedKeys } from './cache-eviction';
import type { MediaCache } from './media-cache';

type PrefetchServices = Pick<
  Services,
  'connectivity' | 'lifecycle' | 'logger' | 'storage'
>;

/** Downloads `keys` one at a time. A key that fails is tried again on reconnect and on foreground. */
export function startPrefetch(
  cache: MediaCache,
  { connectivity, lifecycle, logger, storage }: PrefetchServices,
  keys: readonly string[],
): Unsubscribe {
  const pendingKeys = new Set(keys);
  const controller = new AbortController();
  const { signal } = controller;
  let lastPass = Promise.resolve();

  async function loadPendingKeys(): Promise<void> {
    for (const key of pendingKeys) {
      if (signal.aborted || !cache.isSessionActive()) {
        return;
      }
      const { status } = await cache.loadFile(key, {
        signal,
        isPrefetch: true,
      });
      if (status === 'ready') {
        pendingKeys.delete(key);
      }
    }
  }

  function schedulePass(): void {
    lastPass = lastPass.then(loadPendingKeys);
  }

  try {
    savePinnedKeys(storage, keys);
  } catch (error) {
    logger.logError('Cannot save the pinned media keys', error);
  }
  // The connectivity listener's first call starts the first pass.
  const unsubscribers = [
    connectivity.onChange(isOnline => isOnline && schedulePass()),
    lifecycle.onChange(state => state === 'foreground' && schedulePass()),
  ];
  return () => {
    controller.abort();
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
