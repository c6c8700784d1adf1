import { hashPin, shouldLockAfterBackground } from './app-lock';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time/units';

describe('hashPin', () => {
  it('computes HMAC-SHA-256 with the salt as the key (RFC 4231, case 2)', () => {
    expect(hashPin('what do ya want for nothing?', 'Jefe')).toBe(
      '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
    );
  });

  it('distinguishes a leading zero', () => {
    expect(hashPin('01234', 'salt')).not.toBe(hashPin('1234', 'salt'));
  });
});

describe('shouldLockAfterBackground', () => {
  const left = { now: 100 * HOUR_MS, monotonicMs: HOUR_MS };

  it.each([
    ['just under 5 minutes', 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1, false],
    ['exactly 5 minutes', 5 * MINUTE_MS, 5 * MINUTE_MS, true],
    ['a sleep that stopped the monotonic clock', HOUR_MS, SECOND_MS, true],
    ['an hour with the clock set back by an hour', 0, HOUR_MS, true],
    ['a minute with the clock set back', -HOUR_MS, MINUTE_MS, true],
    ['a time correction of 2 seconds', 58 * SECOND_MS, MINUTE_MS, false],
  ])('decides after %s', (_, elapsedMs, monotonicElapsedMs, shouldLock) => {
    const returned = {
      now: left.now + elapsedMs,
      monotonicMs: left.monotonicMs + monotonicElapsedMs,
    };

    expect(shouldLockAfterBackground(left, returned)).toBe(shouldLock);
  });
});
