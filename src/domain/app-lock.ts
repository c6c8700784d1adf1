import { sha256 } from '@noble/hashes/sha2.js';
import { hmac } from '@noble/hashes/hmac.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { MINUTE_MS, SECOND_MS } from './time/units';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPT_COUNT = 5;

const BACKGROUND_LOCK_MS = 5 * MINUTE_MS;
const CLOCK_DRIFT_TOLERANCE_MS = 5 * SECOND_MS;

/**
 * A slow hash cannot protect a million possible PINs, and would delay every unlock. The Keystore and
 * the attempt counter protect the PIN.
 */
export function hashPin(pin: string, salt: string): string {
  return bytesToHex(hmac(sha256, utf8ToBytes(salt), utf8ToBytes(pin)));
}

export interface ClockReading {
  now: number;
  monotonicMs: number;
}

/** Also locks if the device time was set back, since the time in the background is then unknown. */
export function shouldLockAfterBackground(
  left: ClockReading,
  returned: ClockReading,
): boolean {
  const elapsedMs = returned.now - left.now;
  const monotonicElapsedMs = returned.monotonicMs - left.monotonicMs;
  return (
    Math.max(elapsedMs, monotonicElapsedMs) >= BACKGROUND_LOCK_MS ||
    elapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS
  );
}
