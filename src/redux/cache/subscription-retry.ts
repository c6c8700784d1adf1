import type { Unsubscribe } from '../../services/unsubscribe';
import type { ReduxStore } from '../types';
import { watchState } from '../watch-state';

const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

/**
 * Reconnects while a listener has failed or got no answer although the phone is online. The delay
 * doubles, so that a large result on a slow connection has time to arrive.
 */
export function startSubscriptionRetry(
  store: ReduxStore,
  reconnect: () => void,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_RETRY_DELAY_MS;

  function retry(): void {
    delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS);
    reconnect();
  }

  const stopWatching = watchState(
    store,
    state =>
      state.device.isOnline && Object.keys(state.subscriptions).length > 0,
    isRetryNeeded => {
      clearTimeout(retryTimer);
      retryTimer = isRetryNeeded ? setTimeout(retry, delayMs) : undefined;
    },
  );
  return () => {
    stopWatching();
    clearTimeout(retryTimer);
  };
}
