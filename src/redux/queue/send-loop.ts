const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. `jitter`, from 0 to 1, spreads the retries of many phones. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const ceilingMs = Math.min(
    MAX_RETRY_DELAY_MS,
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return (ceilingMs * (1 + jitter)) / 2;
}

export interface SendLoop {
  /** Sends now, skipping the back-off. Resolves when nothing is left or an attempt has failed. */
  flush(): Promise<void>;
  /** While enabled, a failed attempt is repeated for ever. */
  setRetryEnabled(isEnabled: boolean): void;
}

/** Calls `sendNext` until it returns `false`, with one call in flight. */
export function createSendLoop(
  sendNext: () => Promise<boolean>,
  onError: (error: unknown) => void,
): SendLoop {
  let currentRun: Promise<void> | null = null;
  let isFlushRequested = false;
  let isRetryEnabled = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendAll(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      while (await sendNext()) {
        failureCount = 0;
      }
    } catch (error) {
      onError(error);
      failureCount += 1;
      if (isRetryEnabled) {
        retryTimer = setTimeout(
          flush,
          getRetryDelayMs(failureCount, Math.random()),
        );
      }
    }
  }

  async function runWhileRequested(): Promise<void> {
    while (isFlushRequested) {
      isFlushRequested = false;
      await sendAll();
    }
    currentRun = null;
  }

  function flush(): Promise<void> {
    isFlushRequested = true;
    // Deferred, so that a tap's own work ends first and a nested call finds `currentRun` set.
    currentRun ??= Promise.resolve().then(runWhileRequested);
    return currentRun;
  }

  return {
    flush,
    setRetryEnabled(isEnabled) {
      isRetryEnabled = isEnabled;
      clearTimeout(retryTimer);
    },
  };
}
