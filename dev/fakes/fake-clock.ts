import type { Clock } from '../../src/services/clock/clock';

/** The real clock plus an offset: it keeps running, and timers still fire in real time. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private monotonicOffsetMs = 0;

  getNow(): number {
    return Date.now() + this.offsetMs;
  }

  getMonotonicMs(): number {
    return performance.now() + this.monotonicOffsetMs;
  }

  /** Changes the device time as a user would: no time passes. */
  setNow(instant: number): void {
    this.offsetMs = instant - Date.now();
  }

  /** Lets `durationMs` pass on the device clock and on the monotonic clock. */
  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    this.monotonicOffsetMs += durationMs;
  }

  advanceTo(instant: number): void {
    this.advance(instant - this.getNow());
  }
}
