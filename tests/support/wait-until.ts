import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 150;

/**
 * Repeats `check` until it neither throws nor returns `false`, and returns its result.
 * After `timeoutMs` it throws the last error, so an `expect` inside `check` reports its difference.
 */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result === false) {
        throw new Error(
          `Condition still false after ${timeoutMs} ms: ${check}`,
        );
      }
      return result;
    } catch (error) {
      if (Date.now() >= deadline) {
        throw error;
      }
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
