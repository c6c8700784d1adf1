export interface Clock {
  /** The device time in epoch milliseconds. The user can change it. */
  getNow(): number;
  /** Milliseconds from an arbitrary origin, unaffected by changes of the device time. */
  getMonotonicMs(): number;
}
